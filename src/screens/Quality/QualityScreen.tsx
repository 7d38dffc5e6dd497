import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assessmentsOf, assessmentTotals, groupBy, type QualityEntry } from '@standmark/domain';
import { partyName } from '@components/orders/orderTitle';
import { percentText } from '@components/quality/resultText';
import { IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { EmptyState } from '@components/shared/EmptyState';
import {
  CountFilter,
  FilterChips,
  matchesSearch,
  NoMatches,
  SearchBar,
} from '@components/shared/ListFilters';
import { dotted, ListRow } from '@components/shared/ListRow';
import { TabScreen } from '@components/status/TabScreen';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { blockStateLooks } from '@theme/looks';
import { EntryCard } from './components/EntryCard';
import { QualityFilters } from './components/QualityFilters';
import { useFilteredEntries } from './hooks/useFilteredEntries';

const stages = [
  { value: 'all', icon: 'layers', tone: 'accent' },
  { value: 'awaiting', icon: 'inbox', tone: 'info' },
  { value: 'measuring', icon: 'target', tone: 'warning' },
  { value: 'assessed', ...blockStateLooks.assessed },
] as const;
type Shown = (typeof stages)[number]['value'];

function OverviewLink({ entries }: { entries: readonly QualityEntry[] }) {
  const { t } = useTranslation('quality');
  const { count, acceptance } = useMemo(() => assessmentTotals(assessmentsOf(entries)), [entries]);
  if (count === 0) return null;
  return (
    <Card>
      <Divided>
        <ListRow
          icon="trending-up"
          title={t('overview.title')}
          subtitle={dotted(
            t('overview.assessed', { count }),
            t('overview.headline', { share: percentText(acceptance, 0) }),
          )}
          onPress={() => go.select('QualityOverview')}
        />
      </Divided>
    </Card>
  );
}

export function QualityScreen() {
  const { t } = useTranslation(['quality', 'common', 'reports']);
  const actor = useActor();
  const filter = useFilteredEntries();
  const { records, all, entries } = filter;
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const [isFiltering, setFiltering] = useState(false);

  const sought = useDeferredValue(search.trim());
  const byStage = useMemo(() => {
    const found = entries.filter(
      ({ block, order }) =>
        !sought ||
        matchesSearch(
          sought,
          block.name,
          partyName(records, actor, order),
          `${order.number ?? ''}`,
        ),
    );
    return groupBy<QualityEntry, string>(found, ({ stage }) => stage).set('all', found);
  }, [entries, sought, records, actor]);
  const items = byStage.get(shown) ?? [];
  const counts = stages.map((stage) => ({
    ...stage,
    label: t(`stage.${stage.value}`),
    count: byStage.get(stage.value)?.length ?? 0,
  }));

  const header = (
    <>
      <SearchBar
        label={t('list.search')}
        value={search}
        onChange={setSearch}
        onFilters={() => setFiltering(true)}
      />
      <CountFilter label={t('list.stage')} counts={counts} chosen={shown} onChoose={setShown} />
      <FilterChips chips={filter.chips} />
      {items.length === all.length && <OverviewLink entries={all} />}
    </>
  );
  const nothingYet = (
    <EmptyState
      icon="target"
      title={t('list.empty')}
      hint={t('list.emptyHint')}
      action={{ label: t('list.toMap'), icon: 'map', onPress: () => go.toTab('Map') }}
    />
  );

  return (
    <TabScreen
      title={t('common:tab.Quality')}
      scroll={false}
      actions={
        <IconButton
          icon="download"
          label={t('reports:title')}
          onPress={() => go.select('Exports')}
        />
      }
    >
      <CardList
        items={items}
        renderItem={(entry) => <EntryCard entry={entry} />}
        header={all.length > 0 && header}
        empty={all.length > 0 ? <NoMatches /> : nothingYet}
      />
      {isFiltering && (
        <QualityFilters filter={filter} count={items.length} onClose={() => setFiltering(false)} />
      )}
    </TabScreen>
  );
}
