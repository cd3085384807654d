module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest cannot run the import() that loads the phone's map.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
