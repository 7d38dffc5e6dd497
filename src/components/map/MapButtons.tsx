import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/shared/Icon';
import { Tappable } from '@components/shared/Tappable';
import { colors, radii, shadows, sizes, spacing } from '@theme/tokens';

const icons = {
  zoomIn: 'plus',
  zoomOut: 'minus',
  fit: 'maximize',
  locate: 'navigation',
  satellite: 'globe',
  roads: 'map',
} as const;

type Actions = { [Name in keyof typeof icons]?: (() => void) | false };

/** A button for each action that is given. On a low map they wrap into a second column. */
export function MapButtons(actions: Actions) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.stack}>
      {(Object.keys(icons) as (keyof Actions)[]).map((name) => {
        const onPress = actions[name];
        return (
          onPress && (
            <Tappable
              key={name}
              aria-label={t(`button.${name}`)}
              onPress={onPress}
              style={styles.target}
            >
              <View style={styles.disc}>
                <Icon name={icons[name]} size={18} />
              </View>
            </Tappable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    width: 2 * sizes.target,
    flexWrap: 'wrap-reverse',
    pointerEvents: 'box-none',
  },
  // The disc is smaller than its target, to hide less of the map.
  target: { width: sizes.target, height: sizes.target, padding: spacing.xs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.control,
  },
});
