import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationState,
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
    navigationRef.dispatch((state) =>
      // With the stack's own key kept, a browser gets a step in its history for Back to undo.
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name, params }],
      } as NavigationState),
    ),

  back: () => navigationRef.goBack(),

  toTab: (tab: TabName) => navigationRef.dispatch(CommonActions.navigate(tab)),
};
