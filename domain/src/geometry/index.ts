export * from './coordinates';
export * from './measure';
export * from './plane';
export * from './validity';
export * from './walk';
