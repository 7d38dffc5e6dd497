import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { TAB_ROOT } from '@services/navigator';
import { routes, tabs } from './routes';

const paths = Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** A block's form gets the block under it, so that saving returns there after a reload too. */
function withBlockUnder<Opened extends { name: string; params?: { blockId?: string } }>(
  opened: Opened,
) {
  const blockId = opened.params?.blockId;
  const { isForm, path } = routes[opened.name] ?? {};
  return isForm && path?.startsWith('block/')
    ? [{ name: 'Block', params: { blockId } }, opened]
    : [opened];
}

/** An address for every screen, such as /orders/block/<id>. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['standmark://'],
  config: {
    screens: Object.fromEntries(
      tabs.map(({ name }) => [
        name,
        {
          path: name.toLowerCase(),
          initialRouteName: TAB_ROOT,
          screens: { [TAB_ROOT]: '', ...paths },
        },
      ]),
    ),
  } as LinkingOptions<ParamListBase>['config'],
  getStateFromPath(path, config) {
    const tab = getStateFromPath(path, config)?.routes[0];
    const stack = tab?.state?.routes.flatMap(withBlockUnder);
    return (
      tab && {
        routes: [{ name: tab.name, state: stack && { index: stack.length - 1, routes: stack } }],
      }
    );
  },
};
