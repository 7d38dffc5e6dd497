import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WhatsNew } from '@components/news/WhatsNew';
import { partyName } from '@components/orders/orderTitle';
import { IconButton } from '@components/shared/Button';
import { EmptyState } from '@components/shared/EmptyState';
import { Column } from '@components/shared/Layout';
import { matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { TabScreen } from '@components/status/TabScreen';
import { useIsWide } from '@hooks/useIsWide';
import { useActor, useRecords } from '@hooks/useRecords';
import { sizes, spacing } from '@theme/tokens';
import { AgendaCard, AgendaList, GroupHeading } from './components/AgendaList';
import { BlocksMap } from './components/BlocksMap';
import { Legend, type StateChoice } from './components/Legend';
import { useAgenda, useOwnToday } from './hooks/useAgenda';

/** Of the window's height, where the map lies in the list. */
const MAP_SHARE = 0.42;

export function MapScreen() {
  const { t } = useTranslation(['map', 'common']);
  const records = useRecords();
  const actor = useActor();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<StateChoice>('all');
  const [isMapOnly, setMapOnly] = useState(false);
  const search = useDeferredValue(typed.trim());

  const agenda = useAgenda();
  const found = useMemo(() => {
    if (!search) return agenda;
    return agenda.filter(({ block }) => {
      const order = records.get('order', block.orderId);
      return matchesSearch(search, block.name, order && partyName(records, actor, order));
    });
  }, [agenda, records, actor, search]);
  const entries = useMemo(
    () => found.filter(({ block }) => state === 'all' || block.state === state),
    [found, state],
  );
  const ownToday = useOwnToday(agenda);
  const onTop = search ? undefined : ownToday;

  const isField = actor.role === 'field';
  const hasBlocks = agenda.length > 0;
  const searchBar = hasBlocks && (
    <SearchBar label={t('tab.search')} value={typed} onChange={setTyped} />
  );
  const legend = hasBlocks && <Legend entries={found} chosen={state} onChoose={setState} />;
  // The list answers first, and the map follows.
  const mapProps = useDeferredValue({ entries, filterKey: `${state} ${search}` });

  const list = (
    <AgendaList
      entries={entries}
      onTop={onTop}
      header={
        <>
          {searchBar}
          {onTop && <GroupHeading group="today" />}
          {onTop && <AgendaCard entry={onTop} isMain />}
          {isField && !search && <WhatsNew />}
          {/* With the keyboard up, the map would push what was found out of sight. */}
          {!isWide && !search && (
            <BlocksMap {...mapProps} height={Math.round(height * MAP_SHARE)} />
          )}
          {!isWide && legend}
        </>
      }
      empty={
        hasBlocks ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="map"
            title={t('tab.empty.title')}
            hint={t(isField ? 'tab.empty.field' : 'tab.empty.others')}
          />
        )
      }
    />
  );

  return (
    <TabScreen
      title={t('common:tab.Map')}
      scroll={false}
      fullWidth={isWide || isMapOnly}
      actions={
        !isWide && (
          <IconButton
            icon={isMapOnly ? 'list' : 'maximize-2'}
            label={t(isMapOnly ? 'tab.showList' : 'tab.fullMap')}
            onPress={() => setMapOnly(!isMapOnly)}
          />
        )
      }
    >
      <View style={styles.panes}>
        {(isWide || !isMapOnly) && <View style={isWide ? styles.list : styles.fill}>{list}</View>}
        {(isWide || isMapOnly) && (
          <Column grow style={[styles.map, isWide && styles.besideList]}>
            {isWide ? legend : searchBar}
            <BlocksMap {...mapProps} />
            {!isWide && legend}
          </Column>
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: sizes.listPane, maxWidth: '48%' },
  map: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  besideList: { paddingLeft: 0, paddingBottom: spacing.lg },
});
