/** A long calculation that yields its progress, from 0 to 1, between short units of work. */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` as the part of a larger task between progress `from` and `to`. */
export function* runSubtask<Result>(
  task: Task<Result>,
  from: number,
  to: number,
): Task<Result> {
  let iteration = task.next();
  while (!iteration.done) {
    yield from + iteration.value * (to - from);
    iteration = task.next();
  }
  return iteration.value;
}

/** Runs `tasks` one after another, each with an equal share of the progress. */
export function* runInSequence<Result>(tasks: Task<Result>[]): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, task] of tasks.entries()) {
    results.push(
      yield* runSubtask(task, index / tasks.length, (index + 1) / tasks.length),
    );
  }
  return results;
}
