import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountParams } from './params/accounts';
import type { BillingParams } from './params/billing';
import type { BoardParams } from './params/boards';
import type { LessonParams } from './params/lessons';
import type { OrganisationParams } from './params/organisation';

/** The places in the tab bar and the side rail, in their order there. */
export const TAB_NAMES = [
  'Home',
  'Family',
  'Calendar',
  'People',
  'Boards',
  'Templates',
  'Balances',
  'Reports',
  'Packages',
  'Admin',
  'Settings',
] as const;

export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

export type StackParams = AccountParams &
  BillingParams &
  BoardParams &
  LessonParams &
  OrganisationParams;

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
