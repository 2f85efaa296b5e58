import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Stack, useWideWindow } from '@/design-system';
import { viewerOf } from '@/navigation';
import { useSession } from '@/state/session';
import { STACK_ROUTES, tabRoutesFor } from './routeList';
import { SideRail } from './SideRail';

/** On a wide window the rail stays beside every screen, not only beside the tabs. */
export function RailLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const tabs = tabRoutesFor(viewerOf(useSession()));
  const wide = useWideWindow();
  const top = STACK_ROUTES.find(({ name }) => name === state.routes[state.index]?.name);
  const tabsRoute = state.routes.find(({ name }) => name === 'Tabs');
  const current = tabsRoute && (getFocusedRouteNameFromRoute(tabsRoute) ?? tabs[0]?.name);
  return (
    <Row grow gap="none" align="stretch">
      {wide && tabs.length > 0 && !top?.fullWindow && <SideRail current={current} />}
      <Stack grow>{children}</Stack>
    </Row>
  );
}
