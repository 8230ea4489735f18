// One account's queued emergency reports, held in memory and mirrored to the device's storage.
import type { StorageAdapter } from '../device';
import { buildQueueKey, parseQueue, type QueuedReport, serializeQueue } from './storedFormat';

export class ReportStore {
  private reports: readonly QueuedReport[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly storageKey: string;
  private isLoaded = false;
  private savedReports = this.reports;
  private lastSync = Promise.resolve();

  constructor(
    private readonly storage: StorageAdapter,
    accountId: string,
  ) {
    this.storageKey = buildQueueKey(accountId);
  }

  getReports = (): readonly QueuedReport[] => this.reports;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findReport(reportId: string): QueuedReport | undefined {
    return this.reports.find(report => report.id === reportId);
  }

  saveReport(report: QueuedReport): Promise<void> {
    this.setReports([...this.reports.filter(({ id }) => id !== report.id), report]);
    return this.syncStorage();
  }

  removeReport(reportId: string): Promise<void> {
    this.setReports(this.reports.filter(({ id }) => id !== reportId));
    return this.syncStorage();
  }

  /**
   * Reads the stored reports once, then writes any change. Never rejects: a full or failing
   * storage must not stop delivery from memory, and the next call repeats the failed step.
   */
  syncStorage(): Promise<void> {
    this.lastSync = this.lastSync
      .then(() => this.loadReports())
      .then(() => this.writeReports())
      .catch(() => undefined);
    return this.lastSync;
  }

  private async loadReports(): Promise<void> {
    if (this.isLoaded) return;
    const storedValue = await this.storage.getItem(this.storageKey);
    if (storedValue !== null) {
      const storedReports = parseQueue(storedValue);
      if (storedReports) this.setReports([...storedReports, ...this.reports]);
      else await this.storage.setItem(`${this.storageKey}.unreadable`, storedValue);
    }
    this.isLoaded = true;
  }

  private async writeReports(): Promise<void> {
    const { reports } = this;
    if (reports === this.savedReports) return;
    if (reports.length === 0) await this.storage.removeItem(this.storageKey);
    else await this.storage.setItem(this.storageKey, serializeQueue(reports));
    this.savedReports = reports;
  }

  private setReports(reports: readonly QueuedReport[]): void {
    this.reports = reports;
    this.listeners.forEach(listener => listener());
  }
}
