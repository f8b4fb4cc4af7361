type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each enqueued task starts after the previous one has settled. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
