export function changesNothing<State extends object>(
  change: Partial<State>,
  state: State,
): boolean {
  for (const name in change) if (change[name] !== state[name]) return false;
  return true;
}
