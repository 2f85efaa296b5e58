const holds = (row, [field, operator, wanted]) =>
  ({
    '==': () => row[field] === wanted,
    '!=': () => row[field] !== wanted,
    '>': () => row[field] > wanted,
    '>=': () => row[field] >= wanted,
    '<': () => row[field] < wanted,
    '<=': () => row[field] <= wanted,
    in: () => wanted.includes(row[field]),
    'array-contains': () => row[field].includes(wanted),
  })[operator]();

/** A database that answers live queries from `tables`, and again after each `change`. */
export function liveTables(tables) {
  const watchers = new Set();
  function watch(read, observer) {
    const send = () => observer.next({ data: read(), fromCache: false });
    watchers.add(send);
    send();
    return () => watchers.delete(send);
  }
  return {
    watchList: ({ collection, where = [] }, observer) =>
      watch(
        () => (tables[collection] ?? []).filter((row) => where.every((each) => holds(row, each))),
        observer,
      ),
    watch({ document }, observer) {
      const [, collection, id] = /(.*)\/(.*)/.exec(document);
      return watch(() => tables[collection]?.find((row) => row.id === id) ?? null, observer);
    },
    change(changed) {
      Object.assign(tables, changed);
      watchers.forEach((send) => send());
    },
  };
}

export const MARIA = {
  status: 'account',
  uid: 'maria',
  emailVerified: true,
  profile: { role: 'teacher', timezone: 'UTC', reminders: true, practiceIds: ['practice'] },
  staff: {
    practice: { id: 'practice', plan: 'free' },
    member: { id: 'maria', role: 'admin', displayName: 'Maria Santos' },
  },
};
