/**
 * React Native packs text itself when it sees the header. Given packed bytes, iOS would pack them
 * again and Android would drop the header.
 */
export const gzipBody = (json: string) => json;
