import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { navigationRef } from '@services/navigator';
import { presentation } from './Coverable';

const seeThrough = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

/** Screens are transparent, so one sliding over another would show both. */
export const stackOptions = {
  headerShown: false,
  animation: 'fade',
  animationDuration: 120,
  presentation,
} as const;

export function Container(props: ComponentProps<typeof NavigationContainer<ParamListBase>>) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={seeThrough}
      documentTitle={{ enabled: false }}
      {...props}
    />
  );
}
