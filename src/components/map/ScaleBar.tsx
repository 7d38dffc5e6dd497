import { scaleBarM } from '@standmark/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/shared/Text';
import { formatNumber } from '@i18n/format';
import { colors, radii, spacing } from '@theme/tokens';
import { metresPerPx, type Camera } from './scene/viewport';

const LONGEST_PX = 96;

/** `isRaised` keeps it clear of Google's logo. */
export function ScaleBar({ camera, isRaised }: { camera: Camera; isRaised: boolean }) {
  const { t } = useTranslation();
  const mostM = LONGEST_PX * metresPerPx(camera);
  const metres = scaleBarM(mostM);
  const [length, unit] = metres < 1000 ? [metres, t('unit.m')] : [metres / 1000, t('unit.km')];
  return (
    <View testID="map-scale" style={[styles.frame, isRaised && styles.raised]}>
      <Text variant="caption" ink="primary">
        {`${formatNumber(length)} ${unit}`}
      </Text>
      <View style={[styles.bar, { width: (LONGEST_PX * metres) / mostM }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sm,
    pointerEvents: 'none',
  },
  raised: { bottom: spacing.xxl + spacing.xs, backgroundColor: colors.frosted },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
});
