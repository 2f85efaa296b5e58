import type { AppError } from '@/domain/errors';

/** JSON, and at most one run of bytes, which must be called `bytes`. */
export type Payload = object & { bytes?: Uint8Array };

/** What an engine page can be asked to do. */
export type Methods = Record<string, (input: never) => Promise<object>>;

/** A request has a `method`. Its reply has the same `id`, and an `error` if it failed. */
export interface Message {
  id: number;
  method?: string;
  payload: Payload;
  error?: Pick<AppError, 'code' | 'values'>;
}

/** The id of the message with which a page says that it is listening. */
export const READY = 0;

export interface PageEvents {
  onMessage(message: Message): void;
  onCrash(): void;
}

export interface OpenPage {
  send(message: Message): void;
  close(): void;
}
