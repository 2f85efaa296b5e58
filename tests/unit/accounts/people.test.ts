import { optionalEmail } from '@/domain/people/contracts';
import { directoryOf, lookUp } from '@/domain/people/directory';
import { newContact, withFamilyTies } from '@/domain/people/family';

const contact = (name, kind, fields = {}) =>
  newContact({ id: 'practice', name: 'Maya' }, { id: name, name, kind, teacherIds: [], ...fields });

const grace = contact('Grace', 'parent', { userId: 'graceLogin', teacherIds: ['gone'] });
const leo = contact('Léo', 'student', { parentId: 'Grace', userId: 'leoLogin', teacherIds: ['a'] });
const ada = contact('ada', 'student', { parentId: 'Grace', teacherIds: ['a', 'b'] });
const zoe = contact('Zoe', 'student', { archived: true, viewerIds: ['formerParent'] });

test('a parent sees their children, and is known to all their teachers', () => {
  expect(withFamilyTies([grace, leo, ada, zoe])).toMatchObject([
    { viewerIds: ['graceLogin'], teacherIds: ['a', 'b'] },
    { viewerIds: ['leoLogin', 'graceLogin'], teacherIds: ['a'] },
    { viewerIds: ['graceLogin'] },
    { viewerIds: [] },
  ]);
});

test('a parent with no children stays with the teacher who has them', () => {
  expect(withFamilyTies([grace])).toMatchObject([{ teacherIds: ['gone'] }]);
});

test.each([
  ['student', ' ', ['ada', 'Léo']],
  ['archived', '', ['Zoe']],
  ['student', ' LEO', ['Grace', 'Léo']],
  ['parent', 'zo', ['Zoe']],
])('looking on the %s shelf for "%s" finds %j', (shelf, search, names) => {
  const found = lookUp(directoryOf([zoe, leo, grace, ada]), shelf, search);
  expect(found.map((entry) => entry.contact.name)).toEqual(names);
});

test('an address is optional and tidied, and cannot carry a second one or a header', () => {
  expect(['', '  ', null].map((typed) => optionalEmail.parse(typed))).toEqual([null, null, null]);
  expect(optionalEmail.parse(' Leo@Example.COM ')).toBe('leo@example.com');
  for (const typed of [
    'leo',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ]) {
    expect(optionalEmail.safeParse(typed).error.issues[0].message).toBe('invalidEmail');
  }
});
