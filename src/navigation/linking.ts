import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { TAB_ROOT } from '@services/navigator';
import { routes, tabs } from './routes';

const paths = Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** An address for every screen, such as /orders/block/<id>. */
export const linking = {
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
  },
} as LinkingOptions<ParamListBase>;
