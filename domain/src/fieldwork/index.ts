export * from './notes';
export * from './progress';
