import * as z from 'zod';
import { contract } from '../contract';
import { documentId } from '../fields';
import { HOUR_MS } from '../time';

export const RELAY_CREDENTIALS_LAST_MS = HOUR_MS;

export const getRelay = contract({
  name: 'getRelay',
  audience: 'participant',
  input: z.object({ boardId: documentId }),
  /** ICE servers; none if the operator runs no relay. */
  output: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
});

/** From now on only its teacher ends this lesson. */
export const carryOnWithoutCall = contract({
  name: 'carryOnWithoutCall',
  audience: 'account',
  input: z.object({ lessonId: documentId }),
  output: z.null(),
});
