// The app imports this file, so it takes only types from the schemas: zod stays out of its bundle.
export type * from './schemas';
export * from './choices';
export * from './comments';
export * from './distances';
export * from './eating';
export * from './events';
export * from './geometry';
export * from './limits';
export * from './links';
export * from './names';
export * from './outings';
export * from './photo-layout';
export * from './search';
export * from './sightings';
export * from './text';
export * from './wording';
