export * from './accessibility';
export * from './clock';
export * from './composing';
export * from './feeds';
export * from './fixtures';
export * from './outings';
export * from './steps';
