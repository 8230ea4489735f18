// Limits the refetches that change messages cause, separately for each topic.
import { INVALIDATION_BATCH_MS, TOPIC_REFETCH_INTERVAL_MS } from '../config/timeouts';

/**
 * A topic is refetched again only after its previous refetch has settled and the interval has
 * passed, so a stream of changes neither floods the server nor keeps cancelling a slow request.
 */
export class TopicThrottle {
  private readonly changedTopics = new Set<string>();
  private readonly throttledTopics = new Set<string>();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private isBatchScheduled = false;

  constructor(private readonly refetchTopic: (topic: string) => Promise<void>) {}

  addChanges(topics: readonly string[]): void {
    topics.forEach(topic => this.changedTopics.add(topic));
    void this.scheduleBatch();
  }

  /** Drops the pending changes and their timers. */
  clear(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
    this.changedTopics.clear();
    this.throttledTopics.clear();
    this.isBatchScheduled = false;
  }

  private async scheduleBatch(): Promise<void> {
    if (this.isBatchScheduled || this.changedTopics.size === 0) return;
    this.isBatchScheduled = true;
    await this.waitFor(INVALIDATION_BATCH_MS);
    this.isBatchScheduled = false;
    for (const topic of this.changedTopics) {
      if (!this.throttledTopics.has(topic)) void this.runRefetch(topic);
    }
  }

  private async runRefetch(topic: string): Promise<void> {
    this.changedTopics.delete(topic);
    this.throttledTopics.add(topic);
    await Promise.all([this.refetchTopic(topic), this.waitFor(TOPIC_REFETCH_INTERVAL_MS)]);
    this.throttledTopics.delete(topic);
    await this.scheduleBatch();
  }

  private waitFor(durationMs: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        resolve();
      }, durationMs);
      this.timers.add(timer);
    });
  }
}
