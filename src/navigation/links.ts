import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useSessionStore } from '@/state/session';
import type { RootParams } from './params';
import { ACCOUNTS, viewerOf, type StackRoute, type TabRoute } from './routes';

const pathsOf = (routes: readonly (TabRoute | StackRoute)[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** What lies beneath a screen that a link opens. */
function beneath({ viewers, under }: StackRoute) {
  const { session } = useSessionStore.getState();
  const viewer = session ? viewerOf(session) : 'visitor';
  // The browser's Back and Forward are ignored if they name tabs that the viewer does not have.
  if (viewers.includes(viewer) && !ACCOUNTS.includes(viewer)) return [];
  return [{ name: 'Tabs', state: under && { routes: [{ name: under }] } }];
}

/**
 * React Navigation leaves the screen as it is when Back reaches the address of a route that is
 * gone. With `routesInUse` such an address has no state, which makes it reset the stack instead.
 */
export function linksFor(
  prefixes: string[],
  tabs: readonly TabRoute[],
  stack: readonly StackRoute[],
  routesInUse?: () => string[] | undefined,
): LinkingOptions<RootParams> {
  return {
    prefixes,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const top = state?.routes.at(-1);
      const route = stack.find(({ name }) => name === top?.name);
      const linked = top && route ? { routes: [...beneath(route), top] } : state;
      const names = routesInUse?.();
      return names && linked?.routes.some(({ name }) => !names.includes(name)) ? undefined : linked;
    },
  };
}
