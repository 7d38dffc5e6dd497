export { estimateMean } from './estimate';
export * from './evidence';
export * from './figures';
export * from './results';
export * from './suggestedPlots';
export * from './files';
