/** Returns a function that runs each async task after the previous one has settled. */
export function createSerialQueue() {
  let previousResult = Promise.resolve();

  return function enqueueTask(task) {
    previousResult = previousResult.then(task, task);
    return previousResult;
  };
}
