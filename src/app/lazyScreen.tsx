import { useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary, Loading } from '@/components';
import type { StackRoute, TabRoute } from '@/navigation';

type AnyScreen = ComponentType<object>;

// Not `React.lazy`: Suspense holds its spinner for 300 ms, and a failed download is never retried.
function createScreen(load: () => Promise<AnyScreen>): AnyScreen {
  let known: { Content?: AnyScreen; failure?: unknown } = {};

  function Download(props: object) {
    const [{ Content, failure }, setOutcome] = useState(known);
    useEffect(() => {
      if (Content) return;
      load().then(
        (screen) => setOutcome((known = { Content: screen })),
        (error: unknown) => setOutcome({ failure: error }),
      );
    }, [Content]);
    if (failure) throw failure;
    return Content ? <Content {...props} /> : <Loading />;
  }

  return function LazyScreen(props) {
    return (
      <ErrorBoundary>
        <Download {...props} />
      </ErrorBoundary>
    );
  };
}

async function loadScreen(route: StackRoute | TabRoute) {
  const screen =
    'load' in route
      ? (await route.load()).default
      : (await import('./innerScreens')).INNER_SCREENS[route.name];
  return screen as AnyScreen;
}

/** Visitors and guests have no tabs. */
export const LazyTabs = createScreen(async () => (await import('./TabNavigator')).TabNavigator);

const screens = new Map<StackRoute | TabRoute, AnyScreen>();

/** A route's component, whose code is fetched when it is first shown. */
export function lazyScreen(route: StackRoute | TabRoute): AnyScreen {
  const screen = screens.get(route) ?? createScreen(() => loadScreen(route));
  screens.set(route, screen);
  return screen;
}
