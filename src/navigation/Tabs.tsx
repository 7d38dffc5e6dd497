import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@components/shared/ListRow';
import { Notices } from '@components/status/Notices';
import { useIsWide } from '@hooks/useIsWide';
import { useActor } from '@hooks/useRecords';
import { navigationRef } from '@services/navigator';
import { ScreenFrame } from './Coverable';
import { linking } from './linking';
import { reopeningForms } from './reopeningForms';
import { tabs } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { usePreloadedScreens } from './usePreloadedScreens';

const Tab = createBottomTabNavigator();
const seeThrough = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function Tabs() {
  const { t } = useTranslation();
  const actor = useActor();
  const isWide = useIsWide();
  const [reopening] = useState(reopeningForms);
  usePreloadedScreens();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={seeThrough}
      linking={linking}
      {...reopening}
      documentTitle={{ formatter: (options) => dotted(options?.title, t('appName')) }}
    >
      <Notices />
      <Tab.Navigator
        backBehavior="history"
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      >
        {tabs
          .filter(({ isFor }) => isFor(actor))
          .map((tab) => (
            <Tab.Screen key={tab.name} name={tab.name}>
              {() => <TabStack tab={tab} />}
            </Tab.Screen>
          ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
