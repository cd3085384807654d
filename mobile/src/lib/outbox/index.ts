export * from './drafts';
export * from './items';
export * from './outbox';
export * from './ports';

export const CANNOT_SAVE = 'This device could not save it. Free some space, then try again.';
