export * from './matching';
export * from './posts';
export * from './species';
export * from './words';
