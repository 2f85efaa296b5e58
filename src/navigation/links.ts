import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './params';
import type { StackRoute, TabRoute } from './routes';

const pathsOf = (routes: readonly (TabRoute | StackRoute)[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export function linksFor(
  prefixes: string[],
  tabs: readonly TabRoute[],
  stack: readonly StackRoute[],
): LinkingOptions<RootParams> {
  return {
    prefixes,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
    },
  };
}
