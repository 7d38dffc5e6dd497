import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { DensityChart } from '@standmark/domain';
import { sideTones } from '@components/quality/looks';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { formatStems } from '@i18n/format';
import { colors, radii, spacing, textStyles, tones } from '@theme/tokens';

const ROW = 48;
const BAR = 18;
const DOT = 4.5;
const BAR_OPACITY = 0.25;
const TICK_LABEL = 64;

const percent = (share: number) => `${100 * share}%` as const;

function Legend({ hasTarget }: { hasTarget: boolean }) {
  const { t } = useTranslation('quality');
  const marks = hasTarget
    ? (['plot', 'interval', 'target'] as const)
    : (['plot', 'interval'] as const);
  return (
    <Row wrap gap="md" aria-hidden>
      {marks.map((mark) => (
        <Row key={mark} gap="xs">
          <View style={styles[mark]} />
          <Text variant="caption">{t(`sides.${mark}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** Both sides' plots, each side with the interval of its mean, against the target band. */
export function SidesChart({ chart: { rows, band, ticks } }: { chart: DensityChart }) {
  const { t } = useTranslation(['quality', 'common']);
  const height = rows.length * ROW;
  const means = rows.map(
    ({ side, mean }) => `${t(`common:companyKind.${side}`)} ${formatStems(mean)}`,
  );
  return (
    <>
      <Row top role="img" accessible aria-label={t('sides.chart', { sides: means.join(', ') })}>
        <View>
          {rows.map(({ side, mean }) => (
            <View key={side} style={styles.side}>
              <Text variant="caption">{t(`common:companyKind.${side}`)}</Text>
              <Text variant="label" ink={sideTones[side]}>
                {formatStems(mean)}
              </Text>
            </View>
          ))}
        </View>
        <Column grow gap="xs" style={styles.plane}>
          <Svg width="100%" height={height}>
            {band && (
              <Rect
                x={percent(band.from)}
                width={percent(band.width)}
                height={height}
                rx={radii.sm}
                fill={tones.neutral.tint}
                stroke={colors.line}
              />
            )}
            {rows.map(({ side, bar, dots }, row) => (
              <G key={side} fill={tones[sideTones[side]].ink}>
                {bar && (
                  <Rect
                    x={percent(bar.from)}
                    width={percent(bar.width)}
                    y={(row + 0.5) * ROW - BAR / 2}
                    height={BAR}
                    rx={BAR / 2}
                    opacity={BAR_OPACITY}
                  />
                )}
                {dots.map(({ at, lift }, index) => (
                  <Circle
                    key={index}
                    cx={percent(at)}
                    cy={(row + 0.5) * ROW + lift * (2 * DOT + 1)}
                    r={DOT}
                  />
                ))}
              </G>
            ))}
          </Svg>
          <View style={styles.axis}>
            {ticks.map(({ value, at }) => (
              <Text key={value} variant="caption" style={[styles.tick, { left: percent(at) }]}>
                {formatStems(value)}
              </Text>
            ))}
          </View>
        </Column>
      </Row>
      <Legend hasTarget={band !== undefined} />
    </>
  );
}

const mark = { borderRadius: radii.pill, backgroundColor: tones.neutral.ink };

const styles = StyleSheet.create({
  side: { height: ROW, justifyContent: 'center' },
  plane: { marginRight: spacing.xs },
  axis: { height: textStyles.caption.lineHeight },
  tick: {
    position: 'absolute',
    width: TICK_LABEL,
    marginLeft: -TICK_LABEL / 2,
    textAlign: 'center',
  },
  plot: { ...mark, width: 2 * DOT, height: 2 * DOT },
  interval: { ...mark, width: spacing.xl, height: spacing.md, opacity: BAR_OPACITY },
  target: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: tones.neutral.tint,
  },
});
