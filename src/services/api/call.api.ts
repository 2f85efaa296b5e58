import { heartbeatRunSchema, heartbeatsPath } from '@/domain/call/attendance';
import { chatMessageSchema, chatPath } from '@/domain/call/chat';
import { liveLessonSchema, liveLessonsPath } from '@/domain/call/liveLesson';
import { callerSchema, callersPath } from '@/domain/call/signalling';

export const callersOf = (boardId: string) =>
  ({
    collection: callersPath(boardId),
    schema: callerSchema,
    orderBy: [['joinedAt', 'asc']],
  }) as const;

export const latestChatOf = (boardId: string) =>
  ({
    collection: chatPath(boardId),
    schema: chatMessageSchema,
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
