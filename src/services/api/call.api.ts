import { heartbeatRunSchema, heartbeatsPath } from '@/domain/call/attendance';
import { chatMessageSchema, chatPath } from '@/domain/call/chat';
import { liveLessonSchema, liveLessonsPath } from '@/domain/call/liveLesson';
import { callerSchema, callersPath, signalRowSchema, signalsPath } from '@/domain/call/signalling';

export const callersOf = (boardId: string) =>
  ({
    collection: callersPath(boardId),
    schema: callerSchema,
    orderBy: [['joinedAt', 'asc']],
  }) as const;

export const signalsTo = (boardId: string, uid: string) =>
  ({
    collection: signalsPath(boardId),
    schema: signalRowSchema,
    where: [['to', '==', uid]],
  }) as const;

/** Someone who came with a code may ask only for what was written since. */
export const latestChatOf = (boardId: string, since = new Date(0)) =>
  ({
    collection: chatPath(boardId),
    schema: chatMessageSchema,
    where: [['sentAt', '>=', since]],
    orderBy: [['sentAt', 'desc']],
    limit: 100,
  }) as const;

export const lastHeartbeatOf = (boardId: string) =>
  ({
    collection: heartbeatsPath(boardId),
    schema: heartbeatRunSchema,
    orderBy: [['to', 'desc']],
    limit: 1,
  }) as const;

export const liveLessonsOn = (boardId: string) => ({
  collection: liveLessonsPath(boardId),
  schema: liveLessonSchema,
});
