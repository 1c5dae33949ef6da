import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { run } from 'graphile-worker';
import sql from 'sql-template-tag';

const RESTART_DELAY_MS = 500;

// Unbatched, a failure to record a job's result is an unhandled rejection, which ends the process.
// Batched, it only stops the runner.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Keeps a graphile-worker runner with `options` running through database outages. */
export async function startSupervisedRunner({ db, logger }, options) {
  const workerPoolIds = new Set();
  let isStopped = false;

  /** An interrupted job would stay locked for four hours. One that is still running may run twice. */
  function unlockOwnJobs() {
    db.execute(sql`select graphile_worker.force_unlock_workers(${[...workerPoolIds]})`).catch(
      error => logger.warn({ err: error }, 'Unlocking interrupted jobs failed'),
    );
  }

  function startRunner() {
    const events = new EventEmitter().on('pool:listen:success', ({ workerPool }) => {
      const isReconnection = workerPoolIds.size > 0;
      if (isReconnection) unlockOwnJobs();
      workerPoolIds.add(workerPool.id);
    });
    return run({ ...options, events, pgPool: db.pool, preset: PRESET });
  }

  let runner = await startRunner();

  async function restartUntilStopped() {
    await runner.promise;
    while (!isStopped) {
      logger.warn('Restarting the job runner');
      try {
        runner = await startRunner();
        await (isStopped ? runner.stop() : runner.promise);
      } catch {
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = restartUntilStopped();
  return {
    async stop() {
      isStopped = true;
      // `runner.stop` rejects if an outage has already stopped the runner.
      await Promise.allSettled([runner.stop(), supervision]);
    },
  };
}
