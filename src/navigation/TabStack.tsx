import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, Suspense, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@components/shared/ErrorBoundary';
import { GoneScreen } from '@components/shared/Screen';
import { useIsWide } from '@hooks/useIsWide';
import { PaneContext } from '@hooks/usePane';
import { useActor } from '@hooks/useRecords';
import { SelectionContext } from '@hooks/useSelection';
import { TAB_ROOT } from '@services/navigator';
import { sizes } from '@theme/tokens';
import { stackOptions } from './Container';
import { Coverable, ScreenFrame } from './Coverable';
import { routes } from './routes';
import type { TabSpec } from './routes/types';

const Stack = createNativeStackNavigator();

export function TabStack({ tab }: { tab: TabSpec }) {
  const { t } = useTranslation();
  const actor = useActor();
  const restingPane = useIsWide() && tab.restingPane?.(actor);
  const isSplit = Boolean(restingPane);
  const root = useMemo(() => <tab.root />, [tab]);
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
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
          restingPane ? (
            <PaneContext value="resting">{createElement(restingPane)}</PaneContext>
          ) : (
            root
          )
        }
      </Stack.Screen>
      {Object.entries(routes).map(([name, { component: Component, isFor, isForm }]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) =>
            isFor?.(actor) === false ? (
              <GoneScreen />
            ) : (
              <PaneContext value={isSplit && !isForm ? 'detail' : 'whole'}>
                <Component key={JSON.stringify(route.params)} {...route.params} />
              </PaneContext>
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
});
