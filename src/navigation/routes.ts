import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Glyph } from '@/design-system';
import { chosenRoleOf } from '@/domain/accounts/profile';
import type { Session } from '@/state/session';
import type { RootParams, StackParams, TabName } from './params';

/** An admin counts as a teacher: screens ask the session's `staff` what more they may do. */
export type Viewer = 'visitor' | 'guest' | 'newcomer' | 'teacher' | 'student' | 'parent';

export const ACCOUNTS: readonly Viewer[] = ['teacher', 'student', 'parent'];
export const EVERYONE: readonly Viewer[] = ['visitor', 'guest', 'newcomer', ...ACCOUNTS];

export function viewerOf(session: Session): Viewer {
  if (session.status !== 'account') return session.status;
  return chosenRoleOf(session.profile);
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<RootParams, Name>;

/** The ways in, which open before the rest of the app has been downloaded. */
type Entrance = 'Welcome' | 'SignIn' | 'SignUp' | 'EmailLink' | 'Join';

export type InnerScreens = Record<TabName, ComponentType<object>> & {
  [Name in Exclude<keyof StackParams, Entrance>]: ComponentType<ScreenProps<Name>>;
};

type OwnDownload<Name> = Name extends Entrance
  ? { load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }> }
  : unknown;

interface Route<Name> {
  name: Name;
  /** The address in a browser and in a `chalkhour://` link. */
  path: string;
  /** For anyone else the route does not exist, so no link reaches it. */
  viewers: readonly Viewer[];
}

export type TabRoute = Route<TabName> & {
  tabIcon: Glyph;
  /** The viewers who seldom need it, and get it after their other tabs. */
  lastFor?: readonly Viewer[];
};

export type StackRoute = {
  [Name in keyof StackParams]: Route<Name> &
    OwnDownload<Name> & {
      /** The viewers without tabs who start here. */
      firstFor?: readonly Viewer[];
      /** The tab that a link opens it over, which Back then leads to. Otherwise, the first. */
      under?: TabName;
      /** Hides the side rail, and leaves swipes at the edge to the screen. */
      fullWindow?: boolean;
    };
}[keyof StackParams];

export type FeatureRoutes = readonly (TabRoute | StackRoute)[];
