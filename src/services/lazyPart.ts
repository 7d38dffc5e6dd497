import { createStore } from 'zustand';

const loaders: (() => Promise<boolean>)[] = [];

/** Code that stays out of a browser's first load: `lazyPart(() => import('./MonthCalendar'))`. */
export function lazyPart<Code>(importCode: () => Promise<Code>) {
  const store = createStore<{ code?: Code; hasFailed?: boolean }>(() => ({}));

  /** True once the code is there. */
  async function load() {
    if (store.getState().code) return true;
    store.setState({ hasFailed: false });
    const code = await importCode().catch(() => undefined);
    store.setState(code ? { code } : { hasFailed: true });
    return code !== undefined;
  }

  loaders.push(load);
  return { store, load };
}

export type LazyPart<Code> = ReturnType<typeof lazyPart<Code>>;

/** Fetches every part, so that each opens at once and without a signal. True when all have come. */
export async function loadAllParts() {
  // In turn, since a part may name more parts.
  for (const load of loaders) if (!(await load())) return false;
  return true;
}
