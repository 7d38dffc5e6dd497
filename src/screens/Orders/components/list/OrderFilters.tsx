// Three views of one filter: the counts, the chips and the sheet.
import { useTranslation } from 'react-i18next';
import {
  everyOrder,
  orderFlags,
  orderStatuses,
  partnersOf,
  passesOrderFilter,
  type OrderFilter,
  type OrderStatus,
  type OrderSummary,
} from '@standmark/domain';
import { Field } from '@components/form/Field';
import { moduleOptions } from '@components/form/options';
import { Choices, toggled, type Choice } from '@components/shared/Choices';
import { FilterSheet } from '@components/shared/FilterSheet';
import { CountFilter, FilterChips } from '@components/shared/ListFilters';
import { useActor, useRecords } from '@hooks/useRecords';
import { orderStatusLooks } from '@theme/looks';
import { PartyChoices } from '../PartyChoices';

interface Props {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

const countedStatuses = ['received', 'planned', 'in_progress'] as const;
const flagIcons = { overdue: 'alert-triangle', rework: 'rotate-ccw' } as const;

/** Each list of the filter, with its options and a way to switch one on or off. */
function useFacets({ filter, onChange }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const actor = useActor();
  const parties = partnersOf(useRecords(), actor);
  const facet = (name: keyof OrderFilter, options: Choice<string>[]) => {
    const chosen: string[] = filter[name];
    const onChoose = (value: string) => onChange({ ...filter, [name]: toggled(chosen, value) });
    return { options, chosen, onChoose };
  };
  const statuses = orderStatuses.map((value) => ({
    value,
    label: t(`common:orderStatus.${value}`),
    icon: orderStatusLooks[value].icon,
  }));
  const names = parties.map(({ id, name }) => ({ value: id, label: name }));
  const flags = orderFlags.map((value) => ({
    value,
    label: t(`flag.${value}`),
    icon: flagIcons[value],
  }));
  return {
    parties,
    status: facet('statuses', statuses),
    party: facet('partyIds', names),
    workType: facet('workTypes', moduleOptions(actor.visibleModules)),
    flag: facet('flags', flags),
  };
}

export function OrderCounts({ orders, filter, onChange }: Props & { orders: OrderSummary[] }) {
  const { t } = useTranslation(['orders', 'common']);
  const actor = useActor();
  const ofAnyStatus = orders.filter((summary) =>
    passesOrderFilter(actor, summary, { ...filter, statuses: [] }),
  );
  const byStatus = countedStatuses.map((value) => ({
    value,
    label: t(`common:orderStatus.${value}`),
    count: ofAnyStatus.filter(({ order }) => order.status === value).length,
    ...orderStatusLooks[value],
  }));
  const all = { label: t('list.all'), count: ofAnyStatus.length };
  return (
    <CountFilter<OrderStatus | 'all' | 'several'>
      label={t('list.status')}
      counts={[{ ...all, value: 'all', icon: 'layers', tone: 'accent' }, ...byStatus]}
      chosen={filter.statuses.length > 1 ? 'several' : (filter.statuses[0] ?? 'all')}
      onChoose={(value) =>
        onChange({ ...filter, statuses: orderStatuses.filter((status) => status === value) })
      }
    />
  );
}

export function OrderChips(props: Props) {
  const { status, party, workType, flag } = useFacets(props);
  const chips = [status, party, workType, flag].flatMap(({ options, chosen, onChoose }) =>
    options
      .filter(({ value }) => chosen.includes(value))
      .map(({ value, label }) => ({ label, onRemove: () => onChoose(value) })),
  );
  return <FilterChips chips={chips} />;
}

export function OrderFilterSheet({
  count,
  onClose,
  ...props
}: Props & { count: number; onClose: () => void }) {
  const { t } = useTranslation(['orders', 'common']);
  const { parties, status, party, workType, flag } = useFacets(props);
  const pills = (label: string, facet: typeof status) => (
    <Field label={label}>
      <Choices label={label} look="pills" {...facet} />
    </Field>
  );
  return (
    <FilterSheet
      showLabel={t('list.show', { count })}
      onClear={() => props.onChange(everyOrder)}
      onClose={onClose}
    >
      {pills(t('list.status'), status)}
      <PartyChoices parties={parties} chosen={party.chosen} onChoose={party.onChoose} />
      {workType.options.length > 1 && pills(t('field.workType'), workType)}
      {pills(t('list.attention'), flag)}
    </FilterSheet>
  );
}
