/** Create a queue that runs async tasks one at a time. A rejected task does not stop the next. */
export function createTaskQueue() {
  let tail = Promise.resolve();

  return {
    enqueueTask(runTask) {
      const result = tail.then(runTask);
      tail = Promise.allSettled([result]);
      return result;
    },

    /** Resolve when every task has settled, including those enqueued during the wait. */
    async waitUntilIdle() {
      let awaitedTail;
      while (awaitedTail !== tail) {
        awaitedTail = tail;
        await awaitedTail;
      }
    },
  };
}
