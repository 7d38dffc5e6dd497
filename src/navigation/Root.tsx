import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Backdrop } from '@components/shared/Backdrop';
import { Breakdown, ErrorBoundary } from '@components/shared/ErrorBoundary';
import { GestureRoot } from '@components/shared/GestureRoot';
import { KeyboardProvider } from '@components/shared/Keyboard';
import { SheetHost } from '@components/shared/Sheet';
import { problemText } from '@hooks/problemText';
import { FirstSyncScreen } from '@screens/Onboarding/FirstSyncScreen';
import { SignInScreen, type IdentityControl } from '@screens/Onboarding/SignInScreen';
import type { Services } from '@services/services';
import { companyOf, start, useSession } from '@store/session';
import { useWorkspace } from '@store/workspace';
import { Joining } from './Joining';
import { SafeEdges } from './SafeEdges';
import { Tabs } from './Tabs';
import { usePreloadedScreens } from './usePreloadedScreens';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: Services;
  identity: IdentityControl;
  /** Shown in place of the app when this build must not run. */
  blocker?: ReactNode;
}

function Stage({ identity }: Pick<Props, 'identity'>) {
  const session = useSession((state) => state.session);
  const isReady = useWorkspace((state) => state.isReady);
  const hasScreens = usePreloadedScreens(Boolean(session));
  if (!session) return <SignInScreen identity={identity} />;
  if (!companyOf(session)) return <Joining user={session.user} />;
  return isReady ? <Tabs key={session.token} hasScreens={hasScreens} /> : <FirstSyncScreen />;
}

/** The whole app, on the services and the way of signing in that an entry point hands it. */
export function Root({ services, identity, blocker }: Props) {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Feather.font,
  });
  const [failure, setFailure] = useState<unknown>();
  const hasTabs = useWorkspace((state) => state.isReady);
  const isLoading =
    useSession((state) => state.isLoading && !failure && !blocker) || !(hasFonts || fontError);

  useEffect(() => {
    if (!failure && !blocker) start(services).catch(setFailure);
  }, [services, failure, blocker]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  const content = failure ? (
    <Breakdown hint={problemText(failure)} onRetry={() => setFailure(undefined)} />
  ) : (
    <Stage identity={identity} />
  );
  return (
    <GestureRoot style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Backdrop>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <SafeEdges hasTabs={hasTabs}>{!isLoading && (blocker || content)}</SafeEdges>
              <SheetHost />
            </ErrorBoundary>
          </Backdrop>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
