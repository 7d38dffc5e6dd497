import { useEffect, useMemo } from 'react';
import {
  afterOpening,
  afterSeeingAll,
  firstLook,
  newsFor,
  type LastLook,
  type NewsLine,
} from '@standmark/domain';
import { useKept } from '@hooks/useKept';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';

/** What others have done since the user last looked. */
export function useNews() {
  const records = useRecords();
  const actor = useActor();
  const today = useToday();
  const [lastLook, setLook] = useKept<LastLook>('news');
  const look = useMemo(() => lastLook ?? firstLook(today), [lastLook, today]);
  // Kept from the first sight on, so that unread news outlasts a holiday.
  useEffect(() => {
    if (!lastLook) setLook(look);
  }, [lastLook, look, setLook]);
  return {
    lines: useMemo(() => newsFor(records, actor, look), [records, actor, look]),
    markAllSeen: () => setLook(afterSeeingAll(records, actor, look)),
    open(line: NewsLine) {
      setLook(afterOpening(look, line));
      const [blockId] = line.blockIds;
      if (blockId && line.blockIds.size === 1) go.select('Block', { blockId });
      else go.select('Order', { orderId: line.order.id });
    },
  };
}
