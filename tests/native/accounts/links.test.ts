import { getStateFromPath } from '@react-navigation/native';
import fc from 'fast-check';
import { STACK_ROUTES, stackRoutesFor, TAB_ROUTES } from '@/app/routeList';
import { linkCode } from '@/domain/accounts/links';
import { linksFor } from '@/navigation';

const links = linksFor([], TAB_ROUTES, STACK_ROUTES);
const follow = (path) => (links.getStateFromPath ?? getStateFromPath)(path, links.config);

const namesFor = (viewer) =>
  [...TAB_ROUTES.filter(({ viewers }) => viewers.includes(viewer)), ...stackRoutesFor(viewer)].map(
    ({ name }) => name,
  );

test('a mailed link opens the link screen for anyone', () => {
  const code = 'c0de'.repeat(8);
  expect(follow(`link/${code}`).routes.at(-1)).toMatchObject({
    name: 'EmailLink',
    params: { code },
  });
  for (const viewer of ['visitor', 'guest', 'newcomer', 'parent'])
    expect(namesFor(viewer)).toContain('EmailLink');
});

test('a link opens a screen over the tab that it belongs to', () => {
  expect(follow('contacts/leo').routes).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name: 'People' }] } },
    { name: 'Contact', params: { contactId: 'leo' } },
  ]);
});

test('a visitor’s link names no tabs, which they do not have', () => {
  expect(follow('sign-in').routes).toMatchObject([{ name: 'SignIn' }]);
});

test.each(['teacher', 'student', 'parent'])('a %s has Boards, where an upload goes', (viewer) => {
  expect(namesFor(viewer)).toContain('Boards');
});

const TEACHING = [
  'People',
  'Contact',
  'Templates',
  'Packages',
  'ScheduleLesson',
  'ImportStudents',
  'Admin',
  'Team',
];
const MONEY = ['Balance', 'Reports', 'Record', 'Statement'];

test.each([
  ['teacher', ['Family', 'Child', 'SignUp']],
  ['parent', TEACHING],
  ['student', [...TEACHING, ...MONEY, 'Family']],
  ['guest', [...TEACHING, ...MONEY, 'Calendar', 'Lesson', 'Boards', 'Settings']],
  ['visitor', [...TEACHING, ...MONEY, 'Calendar', 'Lesson', 'Board', 'Settings']],
])('a %s has no route outside the role', (viewer, others) => {
  expect([...TAB_ROUTES, ...STACK_ROUTES].map(({ name }) => name)).toEqual(
    expect.arrayContaining(others),
  );
  expect(namesFor(viewer).filter((name) => others.includes(name))).toEqual([]);
});

test('no mangled link throws, and only a whole code counts as one', () => {
  const start = fc.constantFrom('', ...STACK_ROUTES.map(({ path }) => path.split(':')[0]));
  const pieces = [...'/?&=#%.: ', '%2F', '%00', '%E0%A4', '..', '__proto__', 'code=', 'c0de', '😀'];
  const rest = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 300 });
  fc.assert(
    fc.property(start, rest, (path, mangled) => {
      follow(path + mangled);
      expect(linkCode.safeParse(mangled).success).toBe(mangled === 'c0de'.repeat(8));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
