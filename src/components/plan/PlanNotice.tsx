import { useTranslation } from 'react-i18next';
import { overlapsOf, type Placement, type Records } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { problemText } from '@hooks/problemText';
import { useRecords } from '@hooks/useRecords';
import { formatPeriod } from '@i18n/format';
import { forgetPlanEdits, undoPlanEdit, usePlanEdits } from './planEdits';
import { blockNameOf } from './planText';

const WARNINGS_SHOWN = 3;

export function OverlapWarning({ records, work }: { records: Records; work: Placement[] }) {
  const { t } = useTranslation('plan');
  const others = [...new Set(work.flatMap((each) => overlapsOf(records, each)))];
  const lines: string[] = others.slice(0, WARNINGS_SHOWN).map((other) =>
    t('overlapWarning', {
      other: blockNameOf(records, other),
      resource: other.resourceName,
      period: formatPeriod(other),
    }),
  );
  if (others.length > WARNINGS_SHOWN)
    lines.push(t('assign.more', { count: others.length - WARNINGS_SHOWN }));
  return lines.length > 0 ? <Banner tone="warning" message={lines.join('\n')} /> : null;
}

/** The last edit to the plan, or to this order's part of it, with any overlap and with Undo. */
export function PlanNotice({ orderId }: { orderId?: string }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const { done, error } = usePlanEdits();
  const last = done.at(-1);
  if (error)
    return <Banner tone="danger" message={problemText(error)} onDismiss={forgetPlanEdits} />;
  if (!last || (orderId && !last.orderIds.has(orderId))) return null;
  const saved = (last.edit.put ?? []).flatMap(({ id }) => records.get('assignment', id) ?? []);
  return (
    <>
      <OverlapWarning records={records} work={saved} />
      <Banner
        tone="accent"
        message={last.message}
        action={{ label: t('undo'), onPress: () => undoPlanEdit(last) }}
        onDismiss={forgetPlanEdits}
      />
    </>
  );
}
