import { accounts, accountsErrors } from './accounts';
import { billing, billingErrors } from './billing';
import { calendar } from './calendar';
import { call, callErrors } from './call';
import { together } from './together';
import { common, commonErrors } from './common';
import { documents, documentsErrors } from './documents';
import { editor } from './editor';
import { importing } from './importing';
import { lessons, lessonsErrors } from './lessons';
import { library, libraryErrors } from './library';
import { maths } from './maths';
import { notebook } from './notebook';
import { organisation, organisationErrors } from './organisation';
import { people } from './people';
import { replay } from './replay';
import { reports } from './reports';
import { sharing, sharingErrors } from './sharing';
import { wrapUp } from './wrapUp';

export const en = {
  accounts,
  billing,
  calendar,
  call,
  together,
  common,
  documents,
  editor,
  importing,
  lessons,
  library,
  maths,
  notebook,
  organisation,
  people,
  replay,
  reports,
  sharing,
  wrapUp,
  errors: {
    ...accountsErrors,
    ...billingErrors,
    ...callErrors,
    ...commonErrors,
    ...documentsErrors,
    ...lessonsErrors,
    ...libraryErrors,
    ...organisationErrors,
    ...sharingErrors,
  },
};
