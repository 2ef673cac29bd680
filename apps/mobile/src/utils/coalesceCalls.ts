/**
 * Wraps `task` so that one run is in flight at a time. Calls made during a run share one further
 * run, so each caller awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunScheduled = false;

  function startRun() {
    isRunScheduled = false;
    return task();
  }

  return () => {
    if (!isRunScheduled) {
      isRunScheduled = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
