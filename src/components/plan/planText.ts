import {
  compareText,
  outputOf,
  type BlockToPlan,
  type Placement,
  type PlanFlag,
  type Records,
  type Resource,
} from '@standmark/domain';
import { quantityText } from '@components/block/quantityText';
import { dotted } from '@components/shared/ListRow';
import { byName, formatDay, formatPeriod } from '@i18n/format';
import { i18n } from '@i18n/index';

const t = i18n.getFixedT(null, 'plan');

export const blockNameOf = (records: Records, { blockId }: { blockId: string }) =>
  records.get('block', blockId)?.name ?? '';

export const customerNameOf = (records: Records, { order }: Pick<BlockToPlan, 'order'>) =>
  records.get('company', order.customerId)?.name;

/** "120 m³ a day". */
export function outputText(resource: Parameters<typeof outputOf>[0]) {
  const { quantity, unit } = outputOf(resource);
  return i18n.t('aDay', { ns: 'resources', amount: quantityText(quantity, unit) });
}

/** The present or next period out of service, if there is one. */
export function outageText({ outages }: Resource, today: string) {
  const next = outages?.find(({ end }) => end >= today);
  return next && i18n.t('outage.during', { ns: 'resources', period: formatPeriod(next) });
}

/** "5.2 ha · due 12 Mar". */
export const sizeAndDue = ({ block, order }: Pick<BlockToPlan, 'block' | 'order'>) =>
  dotted(quantityText(block.areaHa, 'ha'), t('due', { date: formatDay(order.dueDate) }));

/** Unplanned blocks first, by due date, with each order's blocks together. */
export const byUrgency = (a: BlockToPlan, b: BlockToPlan) =>
  Number(a.isPlanned) - Number(b.isPlanned) ||
  compareText(a.order.dueDate, b.order.dueDate) ||
  compareText(a.order.id, b.order.id) ||
  byName(a.block, b.block);

export function flagText(records: Records, flag: PlanFlag) {
  switch (flag.kind) {
    case 'overlap':
      return t('flag.overlap', { name: blockNameOf(records, flag.other) });
    case 'late':
      return t('flag.late', { count: flag.days });
    case 'slow':
      return t('flag.slow', { date: formatDay(flag.forecastEnd) });
    default:
      return t(`flag.${flag.kind}`);
  }
}

export const movedText = (records: Records, work: Placement) =>
  t('edited.moved', {
    name: blockNameOf(records, work),
    resource: records.get('resource', work.resourceId)?.name ?? '',
    period: formatPeriod(work),
  });
