import { useTranslation } from 'react-i18next';
import { daysBetween } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { useToday } from '@hooks/useToday';

export function OverdueBadge({ dueDate }: { dueDate: string }) {
  const { t } = useTranslation('orders');
  const count = daysBetween(dueDate, useToday());
  return <Badge label={t('daysOverdue', { count })} icon="alert-triangle" tone="danger" />;
}
