import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupBy, type AgendaEntry, type AgendaGroup } from '@standmark/domain';
import { Card } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { SectionHeading } from '@components/shared/SectionHeading';
import { AgendaRow } from './AgendaRow';

export function GroupHeading({ group }: { group: AgendaGroup | 'alsoToday' }) {
  const { t } = useTranslation('map');
  return <SectionHeading title={t(`tab.group.${group}`)} />;
}

export const AgendaCard = memo(function AgendaCard(props: Parameters<typeof AgendaRow>[0]) {
  return (
    <Card style={styles.card}>
      <AgendaRow {...props} />
    </Card>
  );
});

interface Props {
  entries: AgendaEntry[];
  /** The one of today's entries that the header shows. */
  onTop?: AgendaEntry;
  header: ReactNode;
  empty: ReactElement;
}

export function AgendaList({ entries, onTop, header, empty }: Props) {
  const items = useMemo(() => {
    const rest = entries.filter((entry) => entry !== onTop);
    return [...groupBy(rest, ({ group }) => group)].flatMap(([id, group]) => [{ id }, ...group]);
  }, [entries, onTop]);
  return (
    <CardList<AgendaEntry | { id: AgendaGroup }>
      items={items}
      getItemType={(item) => ('block' in item ? 'block' : 'heading')}
      header={header}
      empty={entries.length === 0 ? empty : undefined}
      renderItem={(item) =>
        'block' in item ? (
          <AgendaCard entry={item} />
        ) : (
          <GroupHeading group={item.id === 'today' && onTop ? 'alsoToday' : item.id} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
