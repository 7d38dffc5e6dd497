// What a change holds, as labels and values to read.
import { anchorOf, type Change, type Period, type PlanEdit, type Records } from '@standmark/domain';
import { dotted } from '@components/shared/ListRow';
import { sync } from '@i18n/en';
import { formatDay, formatNumber, formatPeriod } from '@i18n/format';
import { i18n } from '@i18n/index';

type Field = keyof typeof sync.field;
type Values = Change['payload'];
type Format = (value: never, all: Values, records: Records) => string;

export interface EnteredValue {
  label: string;
  value: string;
  /** The present value, where someone else has changed it since. */
  now?: string;
}

const PLACEMENTS_SHOWN = 12;

const word = (group: string) => (value: string) =>
  i18n.t(`${group}.${value}`, { defaultValue: value });
const amount = (value: number, unit?: unknown) =>
  [formatNumber(value, 6), unit && word('unit')(String(unit))].filter(Boolean).join(' ');
const inUnit = (unit: string) => (value: number) => amount(value, unit);
const size = (items: unknown[]) => amount(items.length);

const formats: Partial<Record<Field, Format>> = {
  role: word('role'),
  type: word('resourceType'),
  module: word('module'),
  modules: (modules: string[]) => modules.map(word('module')).join(', '),
  workType: word('module'),
  status: word('sync:value'),
  stage: word('stage'),
  verdict: word('verdict'),
  kind: word('noteKind'),
  date: formatDay,
  dueDate: formatDay,
  start: formatDay,
  end: formatDay,
  workableFrom: formatDay,
  workableUntil: formatDay,
  outages: (periods: Period[]) => periods.map(formatPeriod).join(', '),
  workdays: size,
  boundary: size,
  areaHa: inUnit('ha'),
  hours: inUnit('h'),
  radiusM: inUnit('m'),
  meanHeightM: inUnit('m'),
  stripRoadWidthM: inUnit('m'),
  stripRoadMaxM: inUnit('m'),
  damagePctMax: inUnit('percent'),
  stemsPerHaMin: inUnit('stemsPerHa'),
  stemsPerHaMax: inUnit('stemsPerHa'),
  quantity: (value, { unit }) => amount(value, unit),
  expectedQuantity: (value, { expectedUnit }) => amount(value, expectedUnit),
  dailyOutput: (value, { outputUnit }) => amount(value, outputUnit),
  resourceId: (id, _all, records) => records.get('resource', id)?.name ?? i18n.t('gone.title'),
};

function textOf(field: Field, values: Values, records: Records) {
  const value = { ...values, ...(values.targets as Values | undefined) }[field];
  const format = formats[field];
  if (value == null) return '';
  if (format) return format(value as never, values, records);
  if (typeof value === 'boolean') return i18n.t(value ? 'value.yes' : 'value.no', { ns: 'sync' });
  return typeof value === 'number' ? amount(value) : String(value);
}

function placements({ put = [], remove = [] }: PlanEdit, records: Records): EnteredValue[] {
  const counted = (key: 'moreAssignments' | 'removedAssignments', items: unknown[]) =>
    items.length > 0 ? [{ label: i18n.t(`value.${key}`, { ns: 'sync' }), value: size(items) }] : [];
  return [
    ...put.slice(0, PLACEMENTS_SHOWN).map((placed) => ({
      label: records.get('block', placed.blockId)?.name ?? i18n.t('gone.title'),
      value: dotted(textOf('resourceId', placed, records), formatPeriod(placed)),
    })),
    ...counted('moreAssignments', put.slice(PLACEMENTS_SHOWN)),
    ...counted('removedAssignments', remove),
  ];
}

/** The record that an edit or a deletion is about, as it is now. */
export function editedRecord(change: Change, records: Records): Values | undefined {
  const anchor = change.op === 'create' ? undefined : anchorOf(change);
  return anchor && records.get(anchor.entity, anchor.id);
}

export function enteredValues(change: Change, records: Records): EnteredValue[] {
  const { entity, payload, base } = change;
  if (entity === 'plan') return placements(payload, records);
  const present = editedRecord(change, records);
  const none = i18n.t('value.none', { ns: 'sync' });
  return (Object.keys(sync.field) as Field[]).flatMap((field) => {
    const text = (values?: Values | null) => textOf(field, { ...present, ...values }, records);
    const isEntered = [payload, base].some((values) => values && textOf(field, values, records));
    // An order's status is a step, which the change's title names.
    if (!isEntered || (entity === 'order' && field === 'status')) return [];
    return {
      label: i18n.t(`field.${field}`, { ns: 'sync' }),
      value: text(payload) || none,
      now: present && text(base) !== text() ? text() || none : undefined,
    };
  });
}
