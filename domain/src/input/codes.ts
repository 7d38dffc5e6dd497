export const CODE_LENGTH = 8;
// No 0, O, 1 or I. Its 32 characters divide a byte evenly.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const codeFromBytes = (random: Uint8Array) =>
  Array.from(random, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');

export const normaliseCode = (typed: string) =>
  typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
