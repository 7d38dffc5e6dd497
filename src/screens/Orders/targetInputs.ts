import type { Targets } from '@standmark/domain';

/** An order's targets, row by row, as they are entered and shown. */
export const targetInputs: { name: keyof Targets; unit?: 'percent' | 'm' }[][] = [
  [{ name: 'stemsPerHaMin' }, { name: 'stemsPerHaMax' }],
  [
    { name: 'damagePctMax', unit: 'percent' },
    { name: 'stripRoadMaxM', unit: 'm' },
  ],
];
