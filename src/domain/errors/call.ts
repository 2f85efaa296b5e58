export type CallErrorCode = 'callOffline' | 'lessonNotUnderWay';
