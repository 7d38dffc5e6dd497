export const orders = { number: 'Order {{number}}' } as const;
