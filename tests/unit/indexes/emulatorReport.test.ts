import { undeclared } from '../../../dev/stack/indexes';

const index = (queryScope, ...fields) => ({
  collectionGroup: 'lessons',
  queryScope,
  fields: fields.map((field) => {
    const [fieldPath, order = 'ASCENDING'] = field.split(' ');
    return { fieldPath, order };
  }),
});

const file = {
  indexes: [index('COLLECTION', 'teacherId', 'practiceId', 'startAt')],
  fieldOverrides: [
    {
      collectionGroup: 'lessons',
      fieldPath: 'state',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
  ],
};

test('a query is served by an index with its equality fields in any order, or by an override', () => {
  const needed = [
    index('COLLECTION', 'practiceId', 'teacherId', 'startAt', '__name__'),
    index('COLLECTION_GROUP', 'state', '__name__'),
  ];
  expect(undeclared(needed, file)).toEqual([]);
});

test('another direction, sort field or scope needs an index of its own', () => {
  const needed = [
    index('COLLECTION', 'practiceId', 'teacherId', 'startAt DESCENDING'),
    index('COLLECTION', 'practiceId', 'startAt', 'teacherId'),
    index('COLLECTION_GROUP', 'practiceId', 'teacherId', 'startAt'),
  ];
  expect(undeclared(needed, file)).toHaveLength(3);
});
