import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoStrip } from '@components/photos/PhotoStrip';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button, IconButton } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import type { PendingChange } from '@repositories/outbox';
import { discard, resend } from '@store/workspace';
import { newPhotosOf } from '@sync/refusals';
import { enteredValues } from '../enteredValues';
import { fixerOf, resendAction } from '../remedies';
import { ChangeHeading } from './ChangeHeading';

/** No field is marked here, so the fields' own messages stand for "Check the marked fields". */
function reasonOf({ refusal }: PendingChange) {
  const byField = Object.values(refusal?.fields ?? {});
  const messages = byField.length > 0 ? byField : [refusal?.message ?? ''];
  return [...new Set(messages)].map(ruleText).join('. ');
}

/** `heldCount` is how many changes wait for this one. */
export function RefusedCard({ entry, heldCount }: { entry: PendingChange; heldCount: number }) {
  const { t } = useTranslation('sync');
  const records = useRecords();
  const resending = useAction();
  const [isAsking, setAsking] = useState(false);
  const { change, sentAt } = entry;
  const reason = reasonOf(entry);
  const fix = fixerOf(entry, records);
  const again = resendAction(entry);
  const listedPhotoIds = change.payload.photoIds as string[] | undefined;
  const loss = t(sentAt ? 'discard.photos' : 'discard.message');
  return (
    <Card testID="refused-change">
      <ChangeHeading entry={entry} tone="danger" />
      <Banner tone="warning" message={sentAt ? t('photoRefused', { reason }) : reason} />
      <Row wrap top gap="md">
        {enteredValues(change, records).map(({ label, value, now }, index) => (
          <Column key={index} gap="none" style={styles.value}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
            {now !== undefined && (
              <Text variant="label" ink="warning">
                {t('valueNow', { value: now })}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      <PhotoStrip
        photoIds={sentAt ? entry.unsentPhotoIds : (listedPhotoIds ?? [])}
        unsaved={newPhotosOf(change)}
      />
      <ProblemBanner error={resending.error} />
      <Row>
        {fix && <Button grow icon="edit-2" label={t('fix')} onPress={fix} />}
        {again && (
          <Button
            grow
            kind="secondary"
            label={t(again)}
            busy={resending.isBusy}
            onPress={() => resending.run(() => resend(change.id))}
          />
        )}
        {fix && again ? (
          <IconButton icon="trash-2" label={t('discard.action')} onPress={() => setAsking(true)} />
        ) : (
          <Button
            grow
            kind="secondary"
            icon="trash-2"
            label={t('discard.action')}
            onPress={() => setAsking(true)}
          />
        )}
      </Row>
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('discard.title')}
          message={heldCount > 0 ? `${loss} ${t('discard.others', { count: heldCount })}` : loss}
          confirmLabel={t('discard.action')}
          onConfirm={() => discard(change.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: '30%', maxWidth: '100%' },
});
