import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { blockStates, groupBy, type AgendaEntry, type BlockState } from '@standmark/domain';
import { CountFilter } from '@components/shared/ListFilters';
import { useActor } from '@hooks/useRecords';
import { blockStateLooks } from '@theme/looks';

export type StateChoice = BlockState | 'all';

interface Props {
  entries: AgendaEntry[];
  chosen: StateChoice;
  onChoose: (state: StateChoice) => void;
}

/** Names the colour and icon of each state on the map, counts its blocks and filters by it. */
export function Legend({ entries, chosen, onChoose }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const { role } = useActor();
  const byState = useMemo(() => groupBy(entries, ({ block }) => block.state), [entries]);
  return (
    <CountFilter<StateChoice>
      label={t('tab.legend')}
      chosen={chosen}
      onChoose={onChoose}
      counts={[
        { value: 'all', label: t('tab.all'), count: entries.length, icon: 'grid', tone: 'neutral' },
        ...blockStates
          .filter((state) => role !== 'field' || state !== 'open')
          .map((state) => ({
            ...blockStateLooks[state],
            value: state,
            label: t(`common:blockState.${state}`),
            count: byState.get(state)?.length ?? 0,
          })),
      ]}
    />
  );
}
