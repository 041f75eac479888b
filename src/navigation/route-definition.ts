import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';

export interface RouteDefinition {
  /** A function, so that the screen's modules are evaluated on first use and not at launch. */
  getScreen: () => ComponentType;
  /** The path of the screen's deep link. A screen without one cannot be opened by a link. */
  path?: string;
  isPremium?: boolean;
  /** Also reachable from onboarding. */
  isOpenWithoutProfile?: boolean;
}

export interface TabDefinition extends RouteDefinition {
  icon: IconName;
  focusedIcon: IconName;
}

export type RouteDefinitions<Params> = Record<keyof Params, RouteDefinition>;

export type TabDefinitions<Params> = Record<keyof Params, TabDefinition>;
