export { createServer, type ServerOptions } from './createServer';
export type { IdentityProvider } from './services/identity';
