/** For work that only adds to the inbox, so that its failure is nothing to trouble anyone with. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
