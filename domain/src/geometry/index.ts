export * from './measure';
export * from './plane';
export * from './validity';
