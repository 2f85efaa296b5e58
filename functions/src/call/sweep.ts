export async function sweepCalls(_now: Date): Promise<void> {}
