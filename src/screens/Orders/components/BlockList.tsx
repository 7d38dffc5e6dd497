import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byStart, type Block } from '@standmark/domain';
import { BlockRow } from '@components/block/BlockRow';
import { quantityText } from '@components/block/quantityText';
import { Fact } from '@components/shared/Badge';
import { Card, Divided } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { Column } from '@components/shared/Layout';
import { matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted } from '@components/shared/ListRow';
import { SectionHeading } from '@components/shared/SectionHeading';
import { ShortList } from '@components/shared/ShortList';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { byName, formatPeriod } from '@i18n/format';

/** More than this are folded away, so that what follows the blocks stays within reach. */
const SHOWN_AT_FIRST = 12;

function BlockCard({ block, onPress }: { block: Block; onPress: (blockId: string) => void }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const { expectedQuantity, expectedUnit, workableUntil = today } = block;
  const assignments = useRecords().where('assignment', 'blockId', block.id).sort(byStart);
  const repeatsArea = expectedUnit === 'ha' && expectedQuantity === block.areaHa;
  const expected =
    expectedQuantity && expectedUnit && !repeatsArea
      ? t('detail.expected', { quantity: quantityText(expectedQuantity, expectedUnit) })
      : undefined;
  return (
    <Card>
      <Divided>
        <BlockRow block={block} subtitle={expected} onPress={() => onPress(block.id)} />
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

/** An order's blocks by name, with the heading and the search that go over them. */
function useBlockSearch(orderId: string) {
  const { t } = useTranslation('orders');
  const records = useRecords();
  const [search, setSearch] = useState('');
  const blocks = useMemo(
    () => records.where('block', 'orderId', orderId).sort(byName),
    [records, orderId],
  );
  const found = blocks.filter(({ name }) => matchesSearch(search, name));
  const head = blocks.length > 0 && (
    <>
      <SectionHeading title={dotted(t('detail.blocks'), String(blocks.length))} />
      {(blocks.length > SHOWN_AT_FIRST || search !== '') && (
        <SearchBar label={t('detail.findBlock')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 && <NoMatches />}
    </>
  );
  return { head, found };
}

interface Props {
  orderId: string;
  onPressBlock: (blockId: string) => void;
}

/** The first of an order's blocks, in the middle of a screen. */
export function FoldedBlockList({ orderId, onPressBlock }: Props) {
  const { head, found } = useBlockSearch(orderId);
  return (
    <>
      {head}
      <ShortList items={found} first={SHOWN_AT_FIRST}>
        {(shown) =>
          shown.map((block) => <BlockCard key={block.id} block={block} onPress={onPressBlock} />)
        }
      </ShortList>
    </>
  );
}

/** The body of a screen that ends in all of an order's blocks. `above` scrolls with them. */
export function BlockList(props: Props & { above: ReactNode; empty?: ReactElement }) {
  const { orderId, onPressBlock, above, empty } = props;
  const { head, found } = useBlockSearch(orderId);
  return (
    <CardList
      items={found}
      renderItem={(block) => <BlockCard block={block} onPress={onPressBlock} />}
      header={
        <>
          {above}
          {head || empty}
        </>
      }
    />
  );
}
