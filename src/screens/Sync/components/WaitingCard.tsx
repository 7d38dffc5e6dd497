import { useTranslation } from 'react-i18next';
import { Fact } from '@components/shared/Badge';
import { Card } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';
import { useRecords } from '@hooks/useRecords';
import type { PendingChange } from '@repositories/outbox';
import { awaitsUpload } from '@sync/queue';
import { enteredValues } from '../enteredValues';
import { ChangeHeading } from './ChangeHeading';

const VALUES_SHOWN = 3;

export function WaitingCard({ entry, isHeld }: { entry: PendingChange; isHeld: boolean }) {
  const { t } = useTranslation(['sync', 'common']);
  const values = enteredValues(entry.change, useRecords()).slice(0, VALUES_SHOWN);
  const count = entry.unsentPhotoIds.length;
  return (
    <Card testID="waiting-change">
      <ChangeHeading entry={entry} tone="warning" />
      {values.length > 0 && (
        <Text numberOfLines={2}>
          {dotted(...values.map(({ label, value }) => `${label}: ${value}`))}
        </Text>
      )}
      <Row wrap gap="md">
        <Fact icon="refresh-cw" label={t('attempts', { count: entry.attempts })} />
        {count > 0 && (
          <Fact
            icon="camera"
            label={t(awaitsUpload(entry) ? 'photosLeft' : 'common:photos', { count })}
          />
        )}
        {isHeld && <Fact icon="pause-circle" tone="warning" label={t('held')} />}
      </Row>
      {entry.refusal && (
        <Text variant="caption">
          {t('afterRestore', { reason: ruleText(entry.refusal.message) })}
        </Text>
      )}
    </Card>
  );
}
