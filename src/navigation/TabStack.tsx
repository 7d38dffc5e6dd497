import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@components/shared/EmptyState';
import { ErrorBoundary } from '@components/shared/ErrorBoundary';
import { GoneScreen } from '@components/shared/Screen';
import { useIsWide } from '@hooks/useIsWide';
import { useActor } from '@hooks/useRecords';
import { SelectionContext } from '@hooks/useSelection';
import { TAB_ROOT } from '@services/navigator';
import { sizes } from '@theme/tokens';
import { Coverable, presentation, ScreenFrame } from './Coverable';
import { routes } from './routes';
import type { TabSpec } from './routes/types';

const Stack = createNativeStackNavigator();

export function TabStack({ tab }: { tab: TabSpec }) {
  const { t } = useTranslation();
  const actor = useActor();
  const isSplit = useIsWide() && tab.isList;
  const root = useMemo(() => <tab.root />, [tab]);
  return (
    <Stack.Navigator
      // Screens are transparent, so one sliding over another would show both.
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        animationDuration: 120,
        presentation,
      }}
      screenLayout={({ children }) => (
        <ScreenFrame>
          <ErrorBoundary>
            <Suspense>{children}</Suspense>
          </ErrorBoundary>
        </ScreenFrame>
      )}
      layout={({ state, children }) => {
        const isInForm = routes[state.routes[state.index]?.name ?? '']?.isForm;
        return (
          <View style={styles.panes}>
            {isSplit && (
              <Coverable isCovered={isInForm} style={[styles.list, isInForm && styles.underForm]}>
                <SelectionContext value={state.routes[1]?.params}>{root}</SelectionContext>
              </Coverable>
            )}
            <View style={styles.fill}>{children}</View>
          </View>
        );
      }}
    >
      <Stack.Screen name={TAB_ROOT} options={{ title: t(`tab.${tab.name}`) }}>
        {() =>
          isSplit ? (
            <View style={styles.prompt}>
              <EmptyState icon={tab.icon} title={t('nothingSelected')} />
            </View>
          ) : (
            root
          )
        }
      </Stack.Screen>
      {Object.entries(routes).map(([name, { component: Component, isFor }]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) =>
            isFor?.(actor) === false ? (
              <GoneScreen />
            ) : (
              <Component key={JSON.stringify(route.params)} {...route.params} />
            )
          }
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: sizes.listPane, maxWidth: '48%' },
  underForm: { position: 'absolute', height: '100%' },
  fill: { flex: 1 },
  prompt: { flex: 1, justifyContent: 'center' },
});
