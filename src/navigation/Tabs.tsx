import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Notices } from '@components/status/Notices';
import { useIsWide } from '@hooks/useIsWide';
import { useActor } from '@hooks/useRecords';
import { Container } from './Container';
import { ScreenFrame } from './Coverable';
import { linking } from './linking';
import { MountedAhead } from './MountedAhead';
import { reopeningForms } from './reopeningForms';
import { tabs } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

/** A browser's Back retraces every step. Android's passes each tab once on its way out of the app. */
const backBehavior = Platform.OS === 'web' ? 'fullHistory' : 'history';

/** Once it `hasScreens`, the tabs that are not open mount in the background. */
export function Tabs({ hasScreens }: { hasScreens: boolean }) {
  const actor = useActor();
  const isWide = useIsWide();
  const [reopening] = useState(reopeningForms);
  return (
    <Container linking={linking} {...reopening}>
      <Notices />
      <Tab.Navigator
        backBehavior={backBehavior}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          lazy: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}
      >
        {tabs
          .filter(({ isFor }) => isFor(actor))
          .map((tab, index) => (
            <Tab.Screen key={tab.name} name={tab.name}>
              {() => (
                <MountedAhead turn={hasScreens ? index : undefined}>
                  <TabStack tab={tab} />
                </MountedAhead>
              )}
            </Tab.Screen>
          ))}
      </Tab.Navigator>
    </Container>
  );
}
