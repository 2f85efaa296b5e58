import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type * as z from 'zod';
import { toJson, type Contract } from '@/domain/contract';
import { rethrowAsAppError } from './errors';

export interface Server {
  call<Input extends z.ZodType, Output extends z.ZodType>(
    contract: Contract<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
}

export function createServer(app: FirebaseApp, functionsUrl?: string): Server {
  const functions = getFunctions(app, functionsUrl);
  return {
    async call({ name, output }, input) {
      const { data } = await httpsCallable(functions, name)(toJson(input)).catch(rethrowAsAppError);
      return output.parse(data);
    },
  };
}
