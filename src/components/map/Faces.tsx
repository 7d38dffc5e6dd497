// The small things that stand on a map, the same on every renderer.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { groupBy } from '@standmark/domain';
import { Icon } from '@components/shared/Icon';
import { Text } from '@components/shared/Text';
import { colors, radii, shadows, sizes, spacing, tones } from '@theme/tokens';
import { CLUSTER_PX } from './scene/clusters';
import { LABEL_SIZE } from './scene/labels';
import type { Mark } from './scene/scene';
import type { MapHandle, MapShape } from './types';

const named = (title: string) => ({ accessible: true, role: 'img', 'aria-label': title }) as const;

const RING = { middle: CLUSTER_PX / 2, radius: CLUSTER_PX / 2 - 4, width: 5 };
const RING_LENGTH = 2 * Math.PI * RING.radius;

/** Each tone's stretch of a cluster's ring. */
export function arcsOf({ members = [] }: Mark) {
  let end = 0;
  return [...groupBy(members, ({ tone }) => tone)].map(([tone, alike]) => {
    const length = (RING_LENGTH * alike.length) / members.length;
    end += length;
    return { tone, start: end - length, length };
  });
}

function ClusterFace({ mark }: { mark: Mark }) {
  return (
    <View {...named(mark.title)} style={[styles.disc, styles.cluster]}>
      <Svg width={CLUSTER_PX} height={CLUSTER_PX} style={StyleSheet.absoluteFill}>
        {arcsOf(mark).map(({ tone, start, length }) => (
          <Circle
            key={tone}
            cx={RING.middle}
            cy={RING.middle}
            r={RING.radius}
            fill="none"
            stroke={tones[tone].ink}
            strokeWidth={RING.width}
            strokeDasharray={[length, RING_LENGTH]}
            strokeDashoffset={RING_LENGTH + length - start}
          />
        ))}
      </Svg>
      <Text variant="label" allowFontScaling={false} selectable={false}>
        {mark.text}
      </Text>
    </View>
  );
}

export function MarkFace({ mark }: { mark: Mark }) {
  const { kind, title, tone, text, icon, hollow } = mark;
  if (kind === 'cluster') return <ClusterFace mark={mark} />;
  const ink = hollow ? tone : 'inverse';
  const paint = hollow ? { borderColor: tones[tone].ink } : { backgroundColor: tones[tone].ink };
  const size = (text ?? icon) ? styles.pin : styles.dot;
  return (
    <View {...named(title)} style={[styles.disc, size, paint]}>
      {text ? (
        <Text variant="label" ink={ink} allowFontScaling={false} selectable={false}>
          {text}
        </Text>
      ) : (
        icon && <Icon name={icon} size={14} ink={ink} />
      )}
    </View>
  );
}

export function LabelFace({ shape: { label, icon, tone, emphasis } }: { shape: MapShape }) {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text
        variant={emphasis === 'faint' ? 'caption' : 'label'}
        ink={tone}
        numberOfLines={1}
        allowFontScaling={false}
        selectable={false}
      >
        {label}
      </Text>
    </View>
  );
}

export function HandleFace({ handle: { kind, title } }: { handle: MapHandle }) {
  return (
    <View {...named(title)} style={styles.grip}>
      <View style={[styles.disc, styles.dot, styles[kind]]}>
        {kind === 'middle' && <Icon name="plus" size={12} ink="accent" />}
      </View>
    </View>
  );
}

export function OwnFace() {
  const { t } = useTranslation('map');
  return <View {...named(t('ownPosition'))} style={[styles.disc, styles.dot, styles.own]} />;
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  dot: { minWidth: 18, height: 18 },
  pin: { minWidth: 28, height: 28, paddingHorizontal: 2 },
  cluster: { width: CLUSTER_PX, height: CLUSTER_PX, borderWidth: 0 },
  grip: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { borderWidth: 3, borderColor: colors.accent },
  selected: { minWidth: 26, height: 26, borderWidth: 3, backgroundColor: colors.accent },
  middle: { borderWidth: 0 },
  own: { borderWidth: 3, backgroundColor: tones.info.ink, ...shadows.control },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    paddingHorizontal: spacing.sm - 2,
    borderRadius: radii.pill,
    backgroundColor: colors.frosted,
  },
});
