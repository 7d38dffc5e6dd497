/** Standmark's mark on a square of 100: a spruce inside the ring of a quality plot. */
export const mark = {
  ring: {
    cx: 50,
    cy: 50,
    r: 35,
    strokeWidth: 4,
    strokeDasharray: '14 7.99',
    strokeLinecap: 'round',
  },
  spruce: 'M50 24 61 41H56L66 55H60L70 67H53V76H47V67H30L40 55H34L44 41H39Z',
} as const;
