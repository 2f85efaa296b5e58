import { AppError } from '@/domain/errors';
import type { Message, Methods } from '../protocol';

export async function answer(methods: Methods, request: Message): Promise<Message> {
  const { id, method = '', payload } = request;
  try {
    return { id, payload: (await methods[method]?.(payload as never)) ?? {} };
  } catch (cause) {
    if (!(cause instanceof AppError)) console.error(cause);
    const { code, values } = cause instanceof AppError ? cause : new AppError('unknown');
    return { id, payload: {}, error: { code, values } };
  }
}
