import { authRoutes } from '@/features/auth/navigation';
import { billingRoutes } from '@/features/billing/navigation';
import { boardsRoutes } from '@/features/boards/navigation';
import { calendarRoutes } from '@/features/calendar/navigation';
import { classroomRoutes } from '@/features/classroom/navigation';
import { familyRoutes } from '@/features/family/navigation';
import { homeRoutes } from '@/features/home/navigation';
import { importingRoutes } from '@/features/importing/navigation';
import { lessonsRoutes } from '@/features/lessons/navigation';
import { organisationRoutes } from '@/features/organisation/navigation';
import { peopleRoutes } from '@/features/people/navigation';
import { projectsRoutes } from '@/features/projects/navigation';
import { reportsRoutes } from '@/features/reports/navigation';
import { settingsRoutes } from '@/features/settings/navigation';
import { sharingRoutes } from '@/features/sharing/navigation';
import { templatesRoutes } from '@/features/templates/navigation';
import { TAB_NAMES, type StackRoute, type TabRoute, type Viewer } from '@/navigation';

const ROUTES = [
  ...authRoutes,
  ...billingRoutes,
  ...boardsRoutes,
  ...calendarRoutes,
  ...classroomRoutes,
  ...familyRoutes,
  ...homeRoutes,
  ...importingRoutes,
  ...lessonsRoutes,
  ...organisationRoutes,
  ...peopleRoutes,
  ...projectsRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...sharingRoutes,
  ...templatesRoutes,
];

export const TAB_ROUTES = TAB_NAMES.flatMap((name) =>
  ROUTES.filter((route): route is TabRoute => route.name === name),
);

export const STACK_ROUTES = ROUTES.filter((route): route is StackRoute => !('tabIcon' in route));

const rankedFor = <Route extends TabRoute | StackRoute>(
  viewer: Viewer,
  routes: Route[],
  rank: (route: Route) => number,
) =>
  routes
    .filter((route) => route.viewers.includes(viewer))
    .sort((one, other) => rank(one) - rank(other));

export const tabRoutesFor = (viewer: Viewer) =>
  rankedFor(viewer, TAB_ROUTES, ({ lastFor }) => (lastFor?.includes(viewer) ? 1 : 0));

/** A navigator starts on its first screen, so the viewer's own first screen leads. */
export const stackRoutesFor = (viewer: Viewer) =>
  rankedFor(viewer, STACK_ROUTES, ({ firstFor }) => (firstFor?.includes(viewer) ? 0 : 1));
