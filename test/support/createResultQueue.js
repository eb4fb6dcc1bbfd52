/**
 * Scripts the results of a fake. `takeResult` resolves the next queued value,
 * awaits it if it is a promise, and rejects if it is an error.
 */
export function createResultQueue(defaultResult) {
  const results = [];

  return {
    queueResult(result) {
      results.push(result);
    },

    async takeResult() {
      const result = await (results.length > 0
        ? results.shift()
        : defaultResult);
      if (result instanceof Error) {
        throw result;
      }
      return result;
    },
  };
}
