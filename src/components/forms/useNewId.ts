import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of what a form creates. It outlasts retries, so the server creates the thing once. */
export const useNewId = (): string => useState(() => randomUUID())[0];
