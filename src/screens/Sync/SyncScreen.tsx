import { useTranslation } from 'react-i18next';
import { CardList } from '@components/shared/CardList';
import { EmptyState } from '@components/shared/EmptyState';
import { Screen } from '@components/shared/Screen';
import { SectionHeading } from '@components/shared/SectionHeading';
import { SyncSummary } from '@components/sync/SyncCard';
import type { PendingChange } from '@repositories/outbox';
import { replica, useWorkspace } from '@store/workspace';
import { isRefused } from '@sync/queue';
import { heldChanges } from '@sync/refusals';
import { RefusedCard } from './components/RefusedCard';
import { WaitingCard } from './components/WaitingCard';

/** Without an entry, a heading whose text is its id. */
interface Item {
  id: string;
  entry?: PendingChange;
}

const section = (heading: string, entries: PendingChange[]): Item[] =>
  entries.length > 0
    ? [{ id: heading }, ...entries.map((entry) => ({ id: entry.change.id, entry }))]
    : [];

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const pending = useWorkspace((state) => state.pending);
  const notSent = useWorkspace((state) => state.notSent);
  const held = heldChanges(useWorkspace(() => replica().outbox.entries));

  function renderItem({ id, entry }: Item) {
    if (!entry) return <SectionHeading title={id} />;
    if (!isRefused(entry)) return <WaitingCard entry={entry} isHeld={held.has(id)} />;
    const heldCount = [...held.values()].filter((parentId) => parentId === id).length;
    // The key keeps an open "Discard?" from passing to another change when the row is reused.
    return <RefusedCard key={id} entry={entry} heldCount={heldCount} />;
  }

  return (
    <Screen title={t('title')} scroll={false}>
      <CardList
        header={<SyncSummary />}
        items={[...section(t('notSent'), notSent), ...section(t('waiting'), pending)]}
        getItemType={({ entry }) => entry?.state}
        renderItem={renderItem}
        empty={<EmptyState icon="cloud" title={t('empty.title')} hint={t('empty.hint')} />}
      />
    </Screen>
  );
}
