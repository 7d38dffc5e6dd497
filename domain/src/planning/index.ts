export * from './planChange';
