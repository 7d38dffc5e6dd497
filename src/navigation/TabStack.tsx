import type { Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@components/shared/ErrorBoundary';
import { GoneScreen } from '@components/shared/Screen';
import { useIsWide } from '@hooks/useIsWide';
import { usePageTitle } from '@hooks/usePageTitle';
import { PaneContext, usePane } from '@hooks/usePane';
import { useActor } from '@hooks/useRecords';
import { SelectionContext } from '@hooks/useSelection';
import { TAB_ROOT } from '@services/navigator';
import { sizes } from '@theme/tokens';
import { stackOptions } from './Container';
import { Coverable, ScreenFrame } from './Coverable';
import { routes } from './routes';
import type { TabSpec } from './routes/types';

const Stack = createNativeStackNavigator();

function useRestingPane(tab: TabSpec) {
  const actor = useActor();
  return useIsWide() ? tab.restingPane?.(actor) : undefined;
}

function FirstScreen({ tab }: { tab: TabSpec }) {
  const { t } = useTranslation();
  const restingPane = useRestingPane(tab);
  usePageTitle(t(`tab.${tab.name}`));
  return restingPane ? (
    <PaneContext value="resting">{createElement(restingPane)}</PaneContext>
  ) : (
    <tab.root />
  );
}

function OpenedScreen({ route: { name, params } }: { route: Route<string> }) {
  const actor = useActor();
  const pane = usePane();
  const spec = routes[name];
  if (!spec || spec.isFor?.(actor) === false) return <GoneScreen />;
  return (
    <PaneContext value={spec.isForm ? 'whole' : pane}>
      <spec.component key={JSON.stringify(params)} {...params} />
    </PaneContext>
  );
}

const otherScreens = Object.keys(routes).map((name) => (
  <Stack.Screen key={name} name={name} component={OpenedScreen} />
));

const screenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>
    <ErrorBoundary>{children}</ErrorBoundary>
  </ScreenFrame>
);

export function TabStack({ tab }: { tab: TabSpec }) {
  const isSplit = useRestingPane(tab) !== undefined;
  const root = (
    <ErrorBoundary>
      <tab.root />
    </ErrorBoundary>
  );
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={screenLayout}
      layout={({ state, children }) => {
        const isInForm = routes[state.routes[state.index]?.name ?? '']?.isForm;
        return (
          <View style={styles.panes}>
            {isSplit && (
              <Coverable isCovered={isInForm} style={[styles.list, isInForm && styles.underForm]}>
                <SelectionContext value={state.routes[1]?.params}>{root}</SelectionContext>
              </Coverable>
            )}
            <View style={styles.fill}>
              <PaneContext value={isSplit ? 'detail' : 'whole'}>{children}</PaneContext>
            </View>
          </View>
        );
      }}
    >
      <Stack.Screen name={TAB_ROOT}>{() => <FirstScreen tab={tab} />}</Stack.Screen>
      {otherScreens}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: sizes.listPane, maxWidth: '48%' },
  underForm: { position: 'absolute', height: '100%' },
  fill: { flex: 1 },
});
