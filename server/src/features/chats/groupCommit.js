const MAX_BATCH_SIZE = 200;

/**
 * Returns a function that submits one request to `runBatch`. A request runs at once when idle, and
 * those that arrive during a batch share the next one, with its single commit. `runBatch` resolves
 * to one result for each request; if it rejects, they all do.
 */
export function createGroupCommit(runBatch) {
  const queue = [];
  let isRunning = false;

  async function drainQueue() {
    isRunning = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const results = await runBatch(batch.map(item => item.request));
        for (const [index, item] of batch.entries()) item.resolve(results[index]);
      } catch (error) {
        for (const item of batch) item.reject(error);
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
