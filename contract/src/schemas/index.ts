export * from './accounts';
export * from './catalog';
export * from './comments';
export * from './common';
export * from './moderation';
export * from './posts';
export * from './proposals';
export * from './species';
