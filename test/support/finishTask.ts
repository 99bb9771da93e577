export function finishTask(task) {
  let iteration = task.next();
  while (!iteration.done) {
    iteration = task.next();
  }
  return iteration.value;
}
