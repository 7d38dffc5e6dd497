import { createElement, lazy, useState, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A screen that stays out of the first bundle:
 * `lazyScreen(async () => (await import('@screens/Sync/SyncScreen')).SyncScreen)`.
 */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  // React remembers a failed load, so the next opening gets a fresh start.
  const fresh = (): ComponentType<Props> => lazy(async () => ({ default: await fetchScreen() }));
  let screen = fresh();

  async function fetchScreen() {
    try {
      screen = await load();
      return screen;
    } catch (error) {
      screen = fresh();
      throw error;
    }
  }

  loaders.push(fetchScreen);
  return function LazyScreen(props: Props) {
    const [opened] = useState(() => screen);
    return createElement(opened, props);
  };
}

/** Fetches every screen, one at a time, so that each opens at once and without a signal. */
export async function preloadScreens() {
  for (const load of loaders) await load();
}
