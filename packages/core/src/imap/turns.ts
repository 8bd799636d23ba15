export interface Turns {
  /** Runs beside other shared work, after any earlier work that runs alone. */
  shared<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs after all earlier work, and before all later work. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
}

function ignore(): void {}

/** Orders overlapping calls, so that no folder is opened under a fetch that reads another. */
export function createTurns(): Turns {
  let lastAlone = Promise.resolve();
  let everything = Promise.resolve();

  /** Holds no result, so that fetched mail is not kept alive. The caller gets the failure. */
  function track(work: Promise<unknown>): Promise<void> {
    const earlier = everything;
    const done = work.then(ignore, ignore);
    return (everything = done.then(() => earlier));
  }

  return {
    shared(work) {
      const result = lastAlone.then(work);
      void track(result);
      return result;
    },
    alone(work) {
      const result = everything.then(work);
      lastAlone = track(result);
      return result;
    },
  };
}
