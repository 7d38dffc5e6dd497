import type { ComponentType } from 'react';
import type { Actor } from '@standmark/domain';
import type { ScreenName, ScreenParams, TabName } from '@app-types/navigation';
import type { IconName } from '@theme/looks';

export interface RouteSpec<Params> {
  component: ComponentType<Params>;
  /** Its address under a tab's. Other parameters go in the query. */
  path: string;
  /** A form or step flow: no tab bar under it, and no list beside it. */
  isForm?: boolean;
  isFor?: (actor: Actor) => boolean;
}

export type Routes = { [Name in ScreenName]?: RouteSpec<ScreenParams[Name]> };

export interface TabSpec {
  name: TabName;
  icon: IconName;
  root: ComponentType;
  /**
   * With this, the root is a list that stays beside what is opened from it on a wide screen. It gives
   * the screen that stands there until something is.
   */
  restingPane?: (actor: Actor) => ComponentType | undefined;
  isFor: (actor: Actor) => boolean;
}
