import { lazy, Suspense, useReducer, type ComponentType } from 'react';
import { ErrorBoundary, Loading } from '@/components';
import type { StackRoute, TabRoute } from '@/navigation';

type AnyScreen = ComponentType<object>;

function createScreen(route: StackRoute | TabRoute): AnyScreen {
  const load = route.load as () => Promise<{ default: AnyScreen }>;
  let Content = lazy(load);
  return function LazyScreen(props) {
    const [, redraw] = useReducer((count: number) => count + 1, 0);
    const loadAfresh = () => {
      // `lazy` remembers a failed download for good.
      Content = lazy(load);
      redraw();
    };
    return (
      <ErrorBoundary onRetry={loadAfresh}>
        <Suspense fallback={<Loading />}>
          <Content {...props} />
        </Suspense>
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
