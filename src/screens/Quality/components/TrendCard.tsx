import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { assessmentTotals, groupBy, type Assessment } from '@standmark/domain';
import { Card } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { useToday } from '@hooks/useToday';
import { formatNumber } from '@i18n/format';
import { colors, spacing, tones } from '@theme/tokens';
import { stepOf, stepsUntil, type Span } from '../timeSteps';

const TALLEST = 110;
const STUB = 3;

const figures = {
  acceptance: { tone: 'accent', unit: 'percent', decimals: 0 },
  damage: { tone: 'warning', unit: 'percent', decimals: 1 },
  density: { tone: 'info', unit: 'stemsPerHa', decimals: 0 },
} as const;

/** One figure at a time, as a bar for each month, quarter or year. */
export function TrendCard({ assessments, span }: { assessments: Assessment[]; span: Span }) {
  const { t } = useTranslation(['quality', 'common']);
  const [figure, setFigure] = useState<keyof typeof figures>('acceptance');
  const { tone, unit, decimals } = figures[figure];
  const byStep = groupBy(assessments, ({ createdAt }) => stepOf(span, createdAt));
  const bars = stepsUntil(span, useToday()).map((step) => {
    const within = byStep.get(step.step);
    return { ...step, value: within && assessmentTotals(within)[figure] };
  });
  const top = Math.max(...bars.map(({ value = 0 }) => value)) || 1;
  return (
    <Card
      title={t('overview.overTime')}
      aside={<Text variant="caption">{t(`common:unit.${unit}`)}</Text>}
    >
      <Choices<keyof typeof figures>
        look="pills"
        columns={3}
        label={t('overview.figure')}
        options={[
          { value: 'acceptance', label: t('overview.accepted') },
          { value: 'damage', label: t('measure.damage') },
          { value: 'density', label: t('measure.density') },
        ]}
        chosen={figure}
        onChoose={setFigure}
      />
      <Row top gap="none" role="list">
        {bars.map(({ step, label, year, value }) => {
          const height = STUB + (TALLEST * (value ?? 0)) / top;
          const fill = value === undefined ? colors.line : tones[tone].ink;
          return (
            <Column key={step} grow gap="none" role="listitem" accessible style={styles.centred}>
              <View style={[styles.plot, styles.centred]}>
                <Text variant="label" maxFontSizeMultiplier={1}>
                  {value !== undefined && formatNumber(value, decimals, false)}
                </Text>
                <Svg width="100%" height={height} aria-hidden>
                  <Rect x="20%" width="60%" height={height} rx={spacing.xs} fill={fill} />
                </Svg>
              </View>
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={1}>
                {year}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  plot: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: TALLEST + spacing.xl,
    marginBottom: spacing.xs,
  },
});
