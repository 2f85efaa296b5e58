export type BoardParams = {
  Join: { code?: string } | undefined;
  /**
   * With `lessonId`, the board opens as that lesson's classroom; with `asOf`, an ISO time, as it
   * stood then.
   */
  Board: { boardId: string; lessonId?: string; asOf?: string };
  LocalProjects: undefined;
  Project: { projectId: string };
};
