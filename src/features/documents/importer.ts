import { createStore } from 'zustand/vanilla';
import { prepareFile, type Insertable, type PdfToChooseFrom } from '@/services/documents';
import type { ImportQuestions } from '@/services/documents';
import type { PickedFile } from '@/services/files';

type ImportStep =
  | { step: 'reading' | 'storing' }
  | { step: 'password'; tryPassword(password: string): Promise<void> }
  | { step: 'pages'; pdf: PdfToChooseFrom; choose(pages: number[]): void };

export interface ImportFailure {
  id: number;
  /** Null when no file was reached. */
  name: string | null;
  error: unknown;
  retry(): void;
  dismiss(): void;
}

interface Imports {
  current: (ImportStep & { name: string; cancel(): void }) | null;
  failures: readonly ImportFailure[];
}

function questionsAskedBy(show: (step: ImportStep) => void): ImportQuestions {
  const ask = <Answer>(stepFor: (answer: (given: Answer) => void) => ImportStep) =>
    new Promise<Answer>((resolve) => show(stepFor(resolve))).finally(() =>
      show({ step: 'reading' }),
    );
  return {
    password: (attempt) =>
      ask((answer) => ({ step: 'password', tryPassword: (typed) => attempt(typed).then(answer) })),
    pages: (pdf) => ask((choose) => ({ step: 'pages', pdf, choose })),
  };
}

/** Takes files through their questions and on to the board, one after another. */
export function createImporter(insert: (name: string, insertable: Insertable) => Promise<void>) {
  const state = createStore<Imports>(() => ({ current: null, failures: [] }));
  const queue: PickedFile[] = [];
  let lastFailureId = 0;

  function fail(name: string | null, error: unknown, again: () => void) {
    const id = ++lastFailureId;
    const dismiss = () =>
      state.setState(({ failures }) => ({ failures: failures.filter((one) => one.id !== id) }));
    const retry = () => {
      dismiss();
      again();
    };
    state.setState(({ failures }) => ({
      failures: [...failures, { id, name, error, retry, dismiss }],
    }));
  }

  /** Resolves with nothing, since React keeps `cancel`, and through it would keep the whole file. */
  const bringIn = (file: PickedFile) =>
    new Promise<void>((resolve, reject) => {
      let cancelled = false;
      const cancel = () => {
        cancelled = true;
        resolve();
      };
      const show = (step: ImportStep) => {
        if (!cancelled) state.setState({ current: { ...step, name: file.name, cancel } });
      };
      show({ step: 'reading' });
      const store = async (insertable: Insertable) => {
        show({ step: 'storing' });
        if (!cancelled) await insert(file.name, insertable);
      };
      prepareFile(file, questionsAskedBy(show)).then(store).then(resolve, reject);
    });

  async function take(files: readonly PickedFile[]) {
    queue.push(...files);
    if (state.getState().current) return;
    for (let next = queue.shift(); next; next = queue.shift()) {
      const file = next;
      await bringIn(file).catch((error: unknown) => fail(file.name, error, () => take([file])));
    }
    state.setState({ current: null });
  }

  function pick(picker: () => Promise<PickedFile[]>) {
    state.setState({ failures: [] });
    picker().then(take, (error: unknown) => fail(null, error, () => pick(picker)));
  }

  function cancelAll() {
    queue.length = 0;
    state.getState().current?.cancel();
  }

  return { state, take, pick, cancelAll };
}

export type Importer = ReturnType<typeof createImporter>;
