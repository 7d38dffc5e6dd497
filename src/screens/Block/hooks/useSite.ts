import { useState } from 'react';
import type { Block, Order } from '@standmark/domain';
import { useRecords } from '@hooks/useRecords';

export interface Site {
  block: Block;
  order: Order;
}

/** A block with its order. If a pull takes them away, they stay as they were when the screen opened. */
export function useSite(blockId: string): { site?: Site; isGone: boolean } {
  const records = useRecords();
  const block = records.get('block', blockId);
  const order = records.get('order', block?.orderId);
  const present = block && order && { block, order };
  const [opened] = useState(present);
  return { site: present ?? opened, isGone: !present };
}
