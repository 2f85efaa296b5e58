export async function sweepMedia(_now: Date): Promise<void> {}
