export const block = {
  shelved: 'Shelved',
  reworkNeeded: 'Rework needed',
  internal: 'Internal',
} as const;
