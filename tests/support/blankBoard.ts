import { searchKeysOf } from '@/domain/library/searchKeys';

/** The fields of a board document that nobody has drawn on. */
export const blankBoard = ({ title = 'Fractions', ...fields }) => ({
  title,
  searchKeys: searchKeysOf(title),
  isTemplate: false,
  templateSourceId: null,
  sharedWithTeam: false,
  lessonId: null,
  notebookOf: null,
  listing: 'listed',
  studentIds: [],
  studentLoginIds: [],
  viewerIds: [],
  defaultScope: 'own',
  version: 0,
  checkpoint: null,
  thumbnailPath: null,
  createdAt: new Date(),
  updatedAt: new Date(),
  ...fields,
});
