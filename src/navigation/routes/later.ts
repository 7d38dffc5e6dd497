import type { ComponentType } from 'react';
import { lazyScreen } from '@services/lazyScreen';

type Screens = typeof import('@screens/later');

/** A screen that is not part of the first load. */
export const later = <Name extends keyof Screens>(name: Name) =>
  lazyScreen(
    async () => (await import('@screens/later'))[name] as ComponentType,
  ) as unknown as Screens[Name];
