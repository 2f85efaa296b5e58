export type BoardParams = {
  Join: { code?: string } | undefined;
  /** With `lessonId`, the board opens as that lesson's classroom. */
  Board: { boardId: string; lessonId?: string };
  LocalProjects: undefined;
  Project: { projectId: string };
};
