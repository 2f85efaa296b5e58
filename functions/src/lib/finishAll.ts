/** Waits for every job, so that one failing cuts no other short, and then reports the failures. */
export async function finishAll(jobs: Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(jobs);
  const failures = results.flatMap((result) => ('reason' in result ? [result.reason] : []));
  if (failures.length > 0) throw new AggregateError(failures, failures.join('; '));
}
