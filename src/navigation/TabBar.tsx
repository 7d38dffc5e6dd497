import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/shared/Icon';
import { Row } from '@components/shared/Layout';
import { Logo } from '@components/shared/Logo';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useIsWide } from '@hooks/useIsWide';
import { useOrdersToAnswer } from '@screens/Orders/hooks/useOrdersToAnswer';
import { colors, radii, sizes, spacing, tones } from '@theme/tokens';
import { routes, tabs } from './routes';
import type { TabSpec } from './routes/types';

interface ItemProps {
  tab: TabSpec;
  /** How much awaits the user there. */
  count: number;
  isActive: boolean;
  onPress: () => void;
}

function TabItem({ tab: { name, icon }, count, isActive, onPress }: ItemProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const ink = isActive ? 'accent' : 'secondary';
  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      style={isWide ? [styles.sideItem, isActive && styles.active] : styles.bottomItem}
    >
      <Icon name={icon} size={22} ink={ink} />
      <Text
        variant={isWide ? 'strong' : isActive ? 'label' : 'caption'}
        ink={ink}
        numberOfLines={1}
      >
        {t(`tab.${name}`)}
      </Text>
      {count > 0 && (
        <View style={[styles.count, isWide ? styles.countAtEnd : styles.countOnIcon]}>
          <Text variant="label" ink="inverse">
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

/** Along the foot of a phone, or a side bar on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const toAnswer = useOrdersToAnswer();
  const active = state.routes[state.index];
  const isInForm = active && routes[getFocusedRouteNameFromRoute(active) ?? '']?.isForm;
  const isAway = isInForm && !isWide;

  const items = state.routes.map((route) => {
    const tab = tabs.find(({ name }) => name === route.name);
    function open() {
      // The active tab's stack hears this, and returns to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (route !== active) navigation.navigate(route.name);
    }
    return (
      tab && (
        <TabItem
          key={route.key}
          tab={tab}
          count={tab.name === 'Orders' ? toAnswer : 0}
          isActive={route === active}
          onPress={open}
        />
      )
    );
  });

  return (
    <View
      role="navigation"
      aria-hidden={isAway}
      aria-label={t('mainNavigation')}
      style={
        isWide
          ? [styles.sideBar, { paddingTop: insets.top }]
          : [!isAway && styles.bottomBar, { paddingBottom: insets.bottom }]
      }
    >
      {isWide && (
        <Row style={styles.brand}>
          <Logo size={32} />
          <Text variant="heading" ink="accent">
            {t('appName')}
          </Text>
        </Row>
      )}
      <View
        role="tablist"
        style={[isWide ? styles.sideItems : styles.bottomItems, isAway && styles.away]}
      >
        {items}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  away: { display: 'none' },
  bottomItems: { flexDirection: 'row' },
  bottomItem: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  sideBar: { width: sizes.sideBar, paddingHorizontal: spacing.md, backgroundColor: colors.frosted },
  brand: { paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  sideItems: { gap: spacing.xs },
  sideItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  active: { backgroundColor: tones.accent.tint },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.ink,
  },
  countAtEnd: { marginLeft: 'auto' },
  countOnIcon: { position: 'absolute', top: 2, left: '56%' },
});
