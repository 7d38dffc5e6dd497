import { gzipSync, strToU8 } from 'fflate';

/** What to hand to a request that says `content-encoding: gzip`. */
export const gzipBody = (json: string): Uint8Array | string => gzipSync(strToU8(json));
