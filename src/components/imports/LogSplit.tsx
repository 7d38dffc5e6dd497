import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupBy, type SplitRow, type WorkLog } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Card } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { volumeText } from './amounts';

export const totalOf = (rows: readonly { m3sob: number }[]) =>
  rows.reduce((sum, { m3sob }) => sum + m3sob, 0);

/** Each species with its volume over bark, and its products under it. */
export function SplitRows({ split }: { split: SplitRow[] }) {
  const { t } = useTranslation('imports');
  return [...groupBy(split, ({ species }) => species)].map(([species, rows]) => (
    <Column key={species} gap="xs">
      <Row spread>
        <Text variant="label">{species || t('split.noSpecies')}</Text>
        <Text variant="label" style={styles.volume}>
          {volumeText(totalOf(rows))}
        </Text>
      </Row>
      {rows.map(({ product, m3sob }, index) => (
        <Row key={index} spread>
          <Text variant="caption">{product || t('split.noProduct')}</Text>
          <Text variant="caption" style={styles.volume}>
            {volumeText(m3sob)}
          </Text>
        </Row>
      ))}
    </Column>
  ));
}

/** A card for a log that came from a machine file, and nothing for any other. */
export function LogSplit({ log }: { log: Pick<WorkLog, 'split'> | undefined }) {
  const { t } = useTranslation('imports');
  if (!log?.split?.length) return null;
  return (
    <Card
      title={t('split.title')}
      aside={<Badge label={volumeText(totalOf(log.split))} icon="cpu" />}
    >
      <SplitRows split={log.split} />
    </Card>
  );
}

const styles = StyleSheet.create({ volume: { flexShrink: 0 } });
