export * from './history';
export * from './news';
export * from './standing';
