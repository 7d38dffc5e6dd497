import { useTranslation } from 'react-i18next';
import type { Change } from '@standmark/domain';
import { orderTitle } from '@components/orders/orderTitle';
import { Divided } from '@components/shared/Card';
import { dotted, ListRow } from '@components/shared/ListRow';
import { useActor, useRecords } from '@hooks/useRecords';
import { sync } from '@i18n/en';
import { formatInstant } from '@i18n/format';
import type { PendingChange } from '@repositories/outbox';
import type { IconName } from '@theme/looks';
import type { Tone } from '@theme/tokens';

const icons: Partial<Record<Change['entity'], IconName>> = {
  user: 'user',
  resource: 'truck',
  order: 'clipboard',
  block: 'map',
  assignment: 'calendar',
  plan: 'calendar',
  workLog: 'edit-3',
  qualityPlot: 'target',
  assessment: 'award',
  note: 'message-square',
};

function stepOf({ payload: { status, state, shelvedReason } }: Change) {
  if (shelvedReason !== undefined) return shelvedReason ? 'shelve' : 'unshelve';
  const step = String(status ?? state);
  return step in sync.step ? (step as keyof typeof sync.step) : undefined;
}

/** What was done, to what and when. */
export function ChangeHeading({ entry, tone }: { entry: PendingChange; tone: Tone }) {
  const { t } = useTranslation('sync');
  const records = useRecords();
  const actor = useActor();
  const { entity, op, payload, madeAt } = entry.change;
  const step = stepOf(entry.change);
  const order = entity === 'order' && records.get('order', String(payload.id));
  return (
    <Divided>
      <ListRow
        icon={icons[entity] ?? 'briefcase'}
        tone={tone}
        title={step ? t(`step.${step}`) : t(`op.${op}`, { subject: t(`subject.${entity}`) })}
        subtitle={dotted(
          order ? orderTitle(records, actor, order) : entry.subjectName,
          madeAt ? formatInstant(madeAt) : undefined,
        )}
      />
    </Divided>
  );
}
