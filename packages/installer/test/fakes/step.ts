/** Awaited by a fake wherever the real thing takes time, so that a test can interleave or kill there. */
export type Step = () => Promise<void>;

export const instantly: Step = () => Promise.resolve();

/** Takes a step on both sides of an effect: a kill can come before it, or before its caller hears of it. */
export async function inSteps<T>(step: Step, effect: () => T): Promise<T> {
  await step();
  const result = effect();
  await step();
  return result;
}
