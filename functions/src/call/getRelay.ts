import { createHmac } from 'node:crypto';
import * as contracts from '@/domain/call/contracts';
import { requireBoardAccess } from '../boards/access';
import { implement } from '../lib/implement';
import { TURN_SECRET, TURN_URLS } from '../lib/settings';

/** Credentials in the form that coturn checks when it runs with `use-auth-secret`. */
export const getRelay = implement(
  contracts.getRelay,
  async ({ boardId }, caller) => {
    await requireBoardAccess(boardId, caller, 'view');
    const urls = TURN_URLS.value().match(/[^\s,]+/g);
    if (!urls) return [];
    const expiry = Math.floor((Date.now() + contracts.RELAY_CREDENTIALS_LAST_MS) / 1000);
    const username = `${expiry}:${caller.uid}`;
    const credential = createHmac('sha1', TURN_SECRET.value()).update(username).digest('base64');
    return [{ urls, username, credential }];
  },
  { secrets: [TURN_SECRET] },
);
