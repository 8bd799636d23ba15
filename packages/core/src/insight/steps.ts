import type { Pace } from '../pacing';

/** Work that can be left, and taken up again, at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** A step costs as much as this many characters, besides its text's. */
const STEP_CHARACTERS = 200;
/** Asking for a pause costs as much as a small step. */
const CHARACTERS_BETWEEN_PAUSES = 4000;

/**
 * Takes the first step of each work, then the second of each, and so on. The code and patterns of
 * one step stay in the processor's caches, where those of all the steps would not.
 */
export async function finishAbreast<Result extends object>(
  works: { steps: Steps<Result>; characters: number }[],
  pace?: Pace,
): Promise<Result[]> {
  const results: (Result | undefined)[] = works.map(() => undefined);
  let unpaused = 0;
  for (let open = works.length, index = 0; open > 0; index = (index + 1) % works.length) {
    if (results[index] !== undefined) continue;
    const { steps, characters } = works[index]!;
    const step = steps.next();
    if (step.done) {
      results[index] = step.value;
      open--;
    }
    unpaused += characters + STEP_CHARACTERS;
    if (!pace || unpaused < CHARACTERS_BETWEEN_PAUSES) continue;
    unpaused = 0;
    await pace();
  }
  return results as Result[];
}
