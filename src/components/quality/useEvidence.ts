import { useMemo } from 'react';
import { blockEvidence, type Block } from '@standmark/domain';
import { useRecords } from '@hooks/useRecords';

export function useEvidence(block: Block) {
  const records = useRecords();
  return useMemo(() => blockEvidence(records, block), [records, block]);
}
