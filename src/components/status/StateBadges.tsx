import { useTranslation } from 'react-i18next';
import type { BlockState, Entity, OrderStatus, Verdict } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { useIsPending } from '@hooks/useRecords';
import { blockStateLooks, orderStatusLooks, verdictLooks } from '@theme/looks';

export function BlockStateBadge({ state }: { state: BlockState }) {
  const { t } = useTranslation();
  return <Badge label={t(`blockState.${state}`)} {...blockStateLooks[state]} />;
}

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`orderStatus.${status}`)} {...orderStatusLooks[status]} />;
}

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  return <Badge label={t(`verdict.${verdict}`)} {...verdictLooks[verdict]} />;
}

function Pending() {
  const { t } = useTranslation();
  return <Badge label={t('pending')} icon="upload-cloud" tone="warning" />;
}

/** Shows for as long as the record holds something that the server lacks. */
export function PendingBadge({ entity, id }: { entity: Entity; id: string }) {
  return useIsPending(entity, id) && <Pending />;
}
