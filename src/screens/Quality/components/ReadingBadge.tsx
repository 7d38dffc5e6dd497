import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MeasureResult } from '@standmark/domain';
import { readingLooks } from '@components/quality/looks';
import { Badge } from '@components/shared/Badge';
import { Column } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';

export function ReadingBadge({ result: { reading, isEarly } }: { result: MeasureResult }) {
  const { t } = useTranslation('quality');
  if (!reading) return null;
  return (
    <Column gap="none" style={styles.stack}>
      <Badge label={t(`reading.${reading}`)} {...readingLooks[reading]} />
      {isEarly && <Text variant="caption">{t('results.early')}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ stack: { alignItems: 'center' } });
