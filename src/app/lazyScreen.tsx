import { useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary, Loading } from '@/components';
import type { StackRoute, TabRoute } from '@/navigation';

type AnyScreen = ComponentType<object>;

// Not `React.lazy`: Suspense holds its spinner for 300 ms, and a failed download is never retried.
function createScreen(route: StackRoute | TabRoute): AnyScreen {
  const load = route.load as () => Promise<{ default: AnyScreen }>;
  let known: { Content?: AnyScreen; failure?: unknown } = {};

  function Download(props: object) {
    const [{ Content, failure }, setOutcome] = useState(known);
    useEffect(() => {
      if (Content) return;
      load().then(
        (module) => setOutcome((known = { Content: module.default })),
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

const screens = new Map<StackRoute | TabRoute, AnyScreen>();

/** A route's component, whose code is fetched when it is first shown. */
export function lazyScreen(route: StackRoute | TabRoute): AnyScreen {
  const screen = screens.get(route) ?? createScreen(route);
  screens.set(route, screen);
  return screen;
}
