export async function sweepBoards(_now: Date): Promise<void> {}
