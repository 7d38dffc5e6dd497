import { byStart } from '@standmark/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '@standmark/domain';
import { BlockRow } from '@components/block/BlockRow';
import { quantityText } from '@components/block/quantityText';
import { Fact } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { Column } from '@components/shared/Layout';
import { matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted } from '@components/shared/ListRow';
import { SectionHeading } from '@components/shared/SectionHeading';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { byName, formatPeriod } from '@i18n/format';

/** More than this are folded away, so that what follows the blocks stays within reach. */
const SHOWN_AT_FIRST = 12;

function BlockCard({ block, onPress }: { block: Block; onPress: () => void }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const { expectedQuantity, expectedUnit, workableUntil = today } = block;
  const assignments = useRecords().where('assignment', 'blockId', block.id).sort(byStart);
  const expected =
    expectedQuantity && expectedUnit
      ? t('detail.expected', { quantity: quantityText(expectedQuantity, expectedUnit) })
      : undefined;
  return (
    <Card>
      <Divided>
        <BlockRow block={block} subtitle={expected} onPress={onPress} />
      </Divided>
      {block.state === 'open' && workableUntil < today && (
        <Fact icon="alert-triangle" tone="warning" label={t('editor.datesPassed')} />
      )}
      {assignments.length > 0 && (
        <Column gap="xs">
          {assignments.map((assignment) => (
            <Fact
              key={assignment.id}
              icon="calendar"
              label={dotted(assignment.resourceName, formatPeriod(assignment))}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

interface Props {
  orderId: string;
  onPressBlock: (blockId: string) => void;
  /** These scroll with the blocks. */
  above: ReactNode;
  below?: ReactNode;
  empty?: ReactElement;
}

/** The body of a screen about one order, which mounts only the blocks in view. */
export function BlockList({ orderId, onPressBlock, above, below, empty }: Props) {
  const { t } = useTranslation('orders');
  const records = useRecords();
  const [search, setSearch] = useState('');
  const [isFolded, setFolded] = useState(below !== undefined);
  const blocks = useMemo(
    () => records.where('block', 'orderId', orderId).sort(byName),
    [records, orderId],
  );
  const found = blocks.filter(({ name }) => matchesSearch(search, name));
  const shown = isFolded ? found.slice(0, SHOWN_AT_FIRST) : found;

  const header = (
    <>
      {above}
      {blocks.length > 0 && (
        <SectionHeading title={dotted(t('detail.blocks'), String(blocks.length))} />
      )}
      {(blocks.length > SHOWN_AT_FIRST || search !== '') && (
        <SearchBar label={t('detail.findBlock')} value={search} onChange={setSearch} />
      )}
    </>
  );
  const ending = (
    <Column>
      {found.length === 0 && (blocks.length > 0 ? <NoMatches /> : empty)}
      {shown.length < found.length && (
        <Button
          kind="secondary"
          label={t('detail.allBlocks', { count: found.length })}
          onPress={() => setFolded(false)}
        />
      )}
      {below}
    </Column>
  );
  return (
    <CardList<Block | { id: 'ending' }>
      items={[...shown, { id: 'ending' }]}
      getItemType={(item) => ('name' in item ? 'block' : item.id)}
      renderItem={(item) =>
        'name' in item ? <BlockCard block={item} onPress={() => onPressBlock(item.id)} /> : ending
      }
      header={header}
    />
  );
}
