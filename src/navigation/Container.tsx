import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@components/shared/ListRow';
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
  const { t } = useTranslation();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={seeThrough}
      documentTitle={{ formatter: (options) => dotted(options?.title, t('appName')) }}
      {...props}
    />
  );
}
