export * from './blockNames';
export { loggedKeys } from './countOnce';
export * from './importLimits';
export * from './keyRuns';
export * from './machineLogs';
export * from './previews';
