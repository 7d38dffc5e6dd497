export * from './agenda';
export * from './logging';
export * from './notes';
export * from './place';
export * from './plots';
export * from './progress';
export * from './steps';
