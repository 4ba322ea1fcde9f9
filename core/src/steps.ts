/** A computation that yields between its steps, so that a server can pause it. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
