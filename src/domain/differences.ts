/** An edit sends only what differs, so that whatever else has changed meanwhile is kept. */
export function differences<Fields extends object>(before: object, wanted: Fields) {
  const differs = ([field, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(Reflect.get(before, field));
  return Object.fromEntries(Object.entries(wanted).filter(differs)) as Partial<Fields>;
}
