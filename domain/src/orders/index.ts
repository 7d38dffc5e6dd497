export * from './drafts';
export * from './history';
export * from './listing';
export * from './news';
export * from './standing';
export * from './statedArea';
