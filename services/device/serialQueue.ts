type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    // A rejection goes to the caller that enqueued the task, and does not block the next one.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
