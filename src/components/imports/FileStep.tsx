import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from '@components/shared/Badge';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { IconDisc } from '@components/shared/Icon';
import { Row } from '@components/shared/Layout';
import { ProgressDial } from '@components/shared/Progress';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { Text } from '@components/shared/Text';
import { formatNumber } from '@i18n/format';
import { colors, spacing } from '@theme/tokens';
import type { FileReading } from './useFilePreview';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'onBack'> {
  steps: string[];
  reading: FileReading;
  heading: string;
  hint: string;
  formats: string[];
}

const DISC = 88;

/** The first step of an import: choosing a file, and waiting while it is sent and read. */
export function FileStep({ steps, reading, heading, hint, formats, ...screen }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const { file, sent, error } = reading;
  const footer =
    sent === undefined ? (
      <Button
        icon="upload"
        label={t(file ? 'file.another' : 'file.choose')}
        onPress={reading.pick}
      />
    ) : (
      <Button kind="secondary" label={t('common:action.cancel')} onPress={reading.reset} />
    );
  return (
    <Screen {...screen} subtitle={file?.name ?? screen.subtitle} footer={footer}>
      <StepHeader steps={steps} current={0} />
      <ProblemBanner error={error} />
      {sent === undefined ? (
        <Card style={styles.card}>
          <IconDisc icon="file-plus" size={DISC} />
          <Text variant="heading" style={styles.centred}>
            {heading}
          </Text>
          <Text ink="secondary" style={styles.centred}>
            {hint}
          </Text>
          <Row wrap style={styles.formats}>
            {formats.map((format) => (
              <Badge key={format} label={format} />
            ))}
          </Row>
        </Card>
      ) : (
        <Card style={styles.card}>
          <ProgressDial share={sent} label={t('file.sending')} size={DISC}>
            {sent < 1 ? (
              <Text variant="strong">
                {t('file.percent', { value: formatNumber(100 * sent, 0) })}
              </Text>
            ) : (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )}
          </ProgressDial>
          <Text variant="heading" role="status">
            {t(sent < 1 ? 'file.sending' : 'file.reading')}
          </Text>
          <Text ink="secondary" style={styles.centred}>
            {t('file.previewFirst')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  centred: { textAlign: 'center' },
  formats: { justifyContent: 'center' },
});
