/**
 * The stopping criterion. `progress` rises from 0 to 1 with the iterations. The
 * clock counts only in the second half of the time limit, so a search that ends
 * within the limit is reproducible, and a slower one still finishes cooling.
 */
export class SearchBudget {
  constructor({iterationCount, timeLimitMs, isCancelled}) {
    this.iterationCount = iterationCount;
    this.timeLimitMs = timeLimitMs;
    this.isCancelled = isCancelled;
    this.startTimeMs = performance.now();
    this.completedIterationCount = 0;
    this.progress = 0;
  }

  recordIterations(count) {
    this.completedIterationCount += count;
    const elapsedMs = performance.now() - this.startTimeMs;
    this.progress = this.isCancelled()
      ? 1
      : Math.max(
          this.completedIterationCount / this.iterationCount,
          (2 * elapsedMs) / this.timeLimitMs - 1,
        );
  }
}
