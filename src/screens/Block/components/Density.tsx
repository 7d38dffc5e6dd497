import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Targets } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { formatStems } from '@i18n/format';

const ONE_LINE_FROM = 360;

interface Props {
  /** Missing until the count and the radius can be read. */
  perHa?: number;
  targets?: Targets;
}

function TargetBadge({ perHa, targets: { stemsPerHaMin, stemsPerHaMax } = {} }: Props) {
  const { t } = useTranslation('plot');
  if (stemsPerHaMin === undefined && stemsPerHaMax === undefined) return null;
  const [least, most] = [stemsPerHaMin ?? 0, stemsPerHaMax ?? Infinity];
  const bounds = { min: formatStems(least), max: formatStems(most) };
  const range =
    stemsPerHaMin === undefined ? 'atMost' : stemsPerHaMax === undefined ? 'atLeast' : 'between';
  const target = t(`target.${range}`, bounds);
  if (perHa === undefined) return <Badge label={target} />;
  if (perHa < least)
    return <Badge tone="warning" icon="arrow-down" label={t('target.below', bounds)} />;
  if (perHa > most)
    return <Badge tone="warning" icon="arrow-up" label={t('target.above', bounds)} />;
  return <Badge tone="accent" icon="check" label={target} />;
}

/** A plot's stems per hectare against the order's target. It keeps its height as the figure grows. */
export function Density({ perHa, targets }: Props) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < ONE_LINE_FROM;
  return (
    <Row spread gap="xs" role="status" testID="density" style={isNarrow && styles.twoLines}>
      <Text variant="title" numberOfLines={1}>
        {perHa === undefined ? '–' : formatStems(perHa)}
        <Text variant="caption"> {t('unit.stemsPerHa')}</Text>
      </Text>
      <TargetBadge perHa={perHa} targets={targets} />
    </Row>
  );
}

const styles = StyleSheet.create({
  twoLines: { flexDirection: 'column', alignItems: 'flex-start' },
});
