export * from './chart';
export { estimateMean } from './estimate';
export * from './evidence';
export * from './figures';
export * from './files';
export * from './overview';
export * from './results';
export * from './suggestedPlots';
