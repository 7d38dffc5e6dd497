import { createElement, lazy, memo, useState, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** A screen, or a large part of one, that stays out of the first bundle. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  // React remembers a failed load, so the next opening gets a fresh start.
  const fresh = (): ComponentType<Props> => lazy(async () => ({ default: await fetchScreen() }));
  let screen = fresh();
  const latest = () => screen;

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
  // A navigator renders its screens again whenever one of them opens, closes or gets its title.
  return memo(function LazyScreen(props: Props) {
    const [opened] = useState(latest);
    return createElement(opened, props);
  });
}

/** Fetches every screen, one at a time, so that each opens at once and without a signal. */
export async function preloadScreens() {
  for (const load of loaders) await load();
}
