import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderOfBlock, plannableBlocks } from '@standmark/domain';
import { byUrgency } from '@components/plan/planText';
import { ShortList } from '@components/shared/ShortList';
import { Button } from '@components/shared/Button';
import { toggled } from '@components/shared/Choices';
import { EmptyState } from '@components/shared/EmptyState';
import { Column } from '@components/shared/Layout';
import { NoMatches, SearchBar } from '@components/shared/ListFilters';
import { Sheet } from '@components/shared/Sheet';
import { useRecords } from '@hooks/useRecords';
import { BlockTick, matching } from './BlockTick';

interface Props {
  chosen: string[];
  onChange: (blockIds: string[]) => void;
  onClose: () => void;
}

/** Chooses blocks for one resource, so the first choice narrows the rest to its work type. */
export function BlockChooser({ chosen, onChange, onClose }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const records = useRecords();
  const [search, setSearch] = useState('');
  const blocks = useMemo(() => plannableBlocks(records).sort(byUrgency), [records]);
  const found = matching(records, blocks, search);
  const workType = orderOfBlock(records, chosen[0])?.workType;
  return (
    <Sheet
      title={t('assign.choose')}
      onClose={onClose}
      footer={<Button label={t('common:action.done')} onPress={onClose} />}
    >
      {blocks.length === 0 ? (
        <EmptyState bare icon="grid" title={t('propose.nothing')} hint={t('unplanned.emptyHint')} />
      ) : (
        <SearchBar label={t('searchBlocks')} value={search} onChange={setSearch} />
      )}
      {blocks.length > 0 && found.length === 0 && <NoMatches bare />}
      <Column gap="none">
        <ShortList items={found} first={20}>
          {(shown) =>
            shown.map((item) => (
              <BlockTick
                key={item.id}
                records={records}
                item={item}
                checked={chosen.includes(item.id)}
                disabled={workType !== undefined && item.order.workType !== workType}
                onChange={() => onChange(toggled(chosen, item.id))}
              />
            ))
          }
        </ShortList>
      </Column>
    </Sheet>
  );
}
