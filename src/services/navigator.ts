import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams, TabName } from '@app-types/navigation';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The first screen of each tab's stack. */
export const TAB_ROOT = 'Root';

type Target<Name extends ScreenName> = object extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

/** Moves within the tab in view. It needs no context, so sheets can use it too. */
export const go = {
  to: <Name extends ScreenName>(...[name, params]: Target<Name>) =>
    navigationRef.dispatch(StackActions.push(name, params)),

  replace: <Name extends ScreenName>(...[name, params]: Target<Name>) =>
    navigationRef.dispatch(StackActions.replace(name, params)),

  /** From a tab's list: on a wide screen it takes the place of the detail beside the list. */
  select: <Name extends ScreenName>(...[name, params]: Target<Name>) =>
    navigationRef.dispatch(({ routes: [root] }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { name: TAB_ROOT, key: root?.key },
          { name, params },
        ],
      }),
    ),

  back: () => navigationRef.goBack(),

  toTab: (tab: TabName) => navigationRef.dispatch(CommonActions.navigate(tab)),
};
