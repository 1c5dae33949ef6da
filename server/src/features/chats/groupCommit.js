const MAX_BATCH_SIZE = 200;

/**
 * Returns a function that submits one request to `runBatch`. A request runs at once when idle, and
 * those that arrive during a batch share the next one, with its single commit. `runBatch` returns
 * a value or an Error for each request.
 */
export function createGroupCommit(runBatch) {
  const queue = [];
  let isRunning = false;

  async function drainQueue() {
    isRunning = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      const results = await runBatch(batch.map(item => item.request)).catch(error =>
        batch.map(() => error),
      );
      for (const [index, result] of results.entries()) {
        if (result instanceof Error) batch[index].reject(result);
        else batch[index].resolve(result);
      }
    }
    isRunning = false;
  }

  return request =>
    new Promise((resolve, reject) => {
      queue.push({ request, resolve, reject });
      if (!isRunning) drainQueue();
    });
}
