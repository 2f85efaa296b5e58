import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';

/** One entry of the browser's history. A tab's remembers the screens that were left for it. */
type Step = 'screen' | 'dialog' | Pick<NavigationState, 'index' | 'routes'>;

export const DIALOG_OPENED = { type: 'DIALOG_OPENED' };
export const DIALOG_CLOSED = { type: 'DIALOG_CLOSED' };

const screenSteps = (routes: unknown[]): Step[] => routes.map(() => 'screen');

export const stepsOf = (state: NavigationState) =>
  (state.history as Step[] | undefined) ?? screenSteps(state.routes);

const tabOf = ({ routes: [tabs] }: NavigationState) => tabs && getFocusedRouteNameFromRoute(tabs);

function tabOpenedBy({ type, payload }: NavigationAction) {
  const { name, params } = (payload ?? {}) as { name?: string; params?: { screen?: string } };
  return type === 'NAVIGATE' && name === 'Tabs' ? params?.screen : undefined;
}

/** A new place takes over the entry of the dialog that led to it. */
function stepsAfter(action: NavigationAction, before: NavigationState, after: NavigationState) {
  const { index, routes } = before;
  const places = stepsOf(before).filter((step) => step !== 'dialog');
  const tab = tabOpenedBy(action);
  if (tab && (index > 0 || tab !== tabOf(before))) return [...places, { index, routes }];
  if (after.routes.at(-1)?.key === routes.at(-1)?.key) return stepsOf(before);
  const kept = places.slice(0, places.length + after.routes.length - routes.length);
  return [...kept, ...screenSteps(after.routes.slice(routes.length))];
}

/**
 * Makes a browser's Back retrace each tab, screen and dialog. React Navigation keeps one entry in
 * the browser for each item of a navigator's `history`, so the root stack lists them all there.
 */
export function browserSteps<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  const withSteps = (state: State, history = stepsOf(state)) => ({ ...state, history });
  return {
    getInitialState: (options) => withSteps(stack.getInitialState(options)),

    getRehydratedState(partial, options) {
      const state = stack.getRehydratedState(partial, options);
      return state.history ? state : withSteps(state);
    },

    // Someone has signed in or out, and must not be led back to the last person's screens.
    getStateForRouteNamesChange(before, options) {
      const state = stack.getStateForRouteNamesChange(before, options);
      return withSteps(state, screenSteps(state.routes));
    },

    getStateForAction(state, action, options) {
      const steps = stepsOf(state);
      const last = steps.at(-1);
      const undone = withSteps(state, steps.slice(0, -1));
      if (action.type === DIALOG_OPENED.type) return withSteps(state, [...steps, 'dialog']);
      if (action.type === DIALOG_CLOSED.type) return last === 'dialog' ? undone : state;
      if (action.type === 'GO_BACK') {
        // With a source it is a screen that closes itself, not the browser's button.
        if (last === 'dialog' && !action.source) return undone;
        if (typeof last === 'object') return action.source ? state : { ...undone, ...last };
      }
      const next = stack.getStateForAction(state, action, options);
      // Back or Forward has reached an entry of whoever was here before: show the first screen.
      if (!next && action.type === 'RESET') return withSteps(stack.getInitialState(options));
      if (next?.stale !== false || next === state || action.type === 'RESET') return next;
      return withSteps(next, stepsAfter(action, state, next));
    },
  };
}
