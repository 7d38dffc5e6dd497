import { useTranslation } from 'react-i18next';
import type { BlockToPlan, Records } from '@standmark/domain';
import { orderNumber } from '@components/orders/orderTitle';
import { customerNameOf, sizeAndDue } from '@components/plan/planText';
import { TickRow } from '@components/shared/Choices';
import { matchesSearch } from '@components/shared/ListFilters';
import { dotted } from '@components/shared/ListRow';

export const matching = (records: Records, blocks: BlockToPlan[], search: string) =>
  search
    ? blocks.filter((item) =>
        matchesSearch(
          search,
          item.block.name,
          customerNameOf(records, item),
          orderNumber(item.order),
        ),
      )
    : blocks;

interface Props {
  records: Records;
  item: BlockToPlan;
  checked: boolean;
  disabled?: boolean;
  onChange: () => void;
}

export function BlockTick({ records, item, ...tick }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const facts = dotted(sizeAndDue(item), item.isPlanned && t('assign.alreadyPlanned'));
  const origin = dotted(t(`common:module.${item.order.workType}`), customerNameOf(records, item));
  return <TickRow label={item.block.name} hint={`${facts}\n${origin}`} {...tick} />;
}

/** Ticks or unticks all of `ids`, and leaves other choices as they are. */
export function SelectAll(props: {
  ids: string[];
  chosen: string[];
  onChange: (ids: string[]) => void;
}) {
  const { t } = useTranslation('plan');
  const listed = new Set(props.ids);
  const others = props.chosen.filter((id) => !listed.has(id));
  return (
    <TickRow
      label={t('selectAll')}
      checked={props.chosen.length - others.length === listed.size}
      onChange={(checked) => props.onChange(checked ? [...others, ...listed] : others)}
    />
  );
}
