import { AppError, type ErrorCode } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { openPage } from './openPage';
import { READY, type Message, type Methods, type OpenPage, type Payload } from './protocol';

const STARTING_MS = 120_000;
const IDLE_MS = 10 * MINUTE_MS;

interface EngineOptions {
  /** A page that owes an answer and stays silent this long is stopped. */
  patienceMs: number;
  /** What waiting calls then fail with, as they do if the page crashes. */
  stoppedCode: ErrorCode;
  onStop?: () => void;
}

interface Waiting {
  resolve(payload: Payload): void;
  reject(error: unknown): void;
}

/** One life of a page, from opening until it is stopped. */
function startSession(asset: number, { patienceMs, stoppedCode, onStop }: EngineOptions) {
  const waiting = new Map<number, Waiting>();
  let lastId = READY;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const replyTo = (id: number) =>
    new Promise<Payload>((resolve, reject) => waiting.set(id, { resolve, reject }));

  function stop(error: unknown = new AppError(stoppedCode)) {
    if (stopped) return;
    stopped = true;
    clearTimeout(timer);
    onStop?.();
    waiting.forEach(({ reject }) => reject(error));
    opening.then((page) => page.close()).catch(() => undefined);
  }

  function stopAfter(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => stop(), delayMs);
  }

  function onMessage({ id, payload, error }: Message) {
    if (error) waiting.get(id)?.reject(new AppError(error.code, error.values));
    else waiting.get(id)?.resolve(payload);
    waiting.delete(id);
    stopAfter(waiting.size > 0 ? patienceMs : IDLE_MS);
  }

  const opening: Promise<OpenPage> = openPage(asset, { onMessage, onCrash: () => stop() });
  const listening = replyTo(READY).then(() => opening);
  opening.catch(stop);
  stopAfter(STARTING_MS);

  return async (method: string, payload: Payload) => {
    const page = await listening;
    if (stopped) throw new AppError(stoppedCode);
    if (waiting.size === 0) stopAfter(patienceMs);
    const reply = replyTo(++lastId);
    page.send({ id: lastId, method, payload });
    return reply;
  };
}

/** Calls the methods of an engine page, which starts on first use and again after it has stopped. */
export function createEngine<Served extends Methods>(asset: number, options: EngineOptions) {
  let session: ReturnType<typeof startSession> | null = null;
  const onStop = () => {
    session = null;
    options.onStop?.();
  };
  return <Name extends keyof Served & string>(method: Name, input: Parameters<Served[Name]>[0]) => {
    session ??= startSession(asset, { ...options, onStop });
    return session(method, input) as ReturnType<Served[Name]>;
  };
}
