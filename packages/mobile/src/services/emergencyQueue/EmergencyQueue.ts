// Delivers one account's emergency reports. A report leaves the queue only when the server has it.
import { generateUuid } from '../../helpers/uuid';
import { getServerTime } from '../citySettings';
import type { LocationAdapter, LocationFix, StorageAdapter } from '../device';
import { ReportStore } from './ReportStore';
import type { QueuedReport } from './storedFormat';

/** How long a new report waits for its position before it is sent without one. */
export const FIRST_FIX_WAIT_MS = 3_000;
/** How long a position is still requested, to be attached to a report that was already sent. */
const LATE_FIX_TIMEOUT_MS = 120_000;
export const RETRY_INTERVAL_MS = 5_000;

interface EmergencyQueueOptions {
  accountId: string;
  storage: StorageAdapter;
  location: LocationAdapter;
  /** Resolves when the server has stored the report, and rejects on any other outcome. */
  sendReport: (report: QueuedReport) => Promise<void>;
}

export class EmergencyQueue {
  readonly store: ReportStore;
  private readonly sendingReportIds = new Set<string>();
  private retryTimer: ReturnType<typeof setInterval> | null = null;

  constructor(private readonly options: EmergencyQueueOptions) {
    this.store = new ReportStore(options.storage, options.accountId);
  }

  /** Sends what earlier runs left in storage, and retries until `stop`. */
  async start(): Promise<void> {
    this.retryTimer = setInterval(() => void this.flush(), RETRY_INTERVAL_MS);
    await this.store.syncStorage();
    for (const report of this.store.getReports()) {
      if (!report.position) void this.attachPosition(report);
    }
    await this.flush();
  }

  /** Stops sending, so that no report goes out with the next account's token. */
  stop(): void {
    if (this.retryTimer !== null) clearInterval(this.retryTimer);
    this.retryTimer = null;
  }

  /** Stores a new report, then makes the first attempt to send it. */
  async raiseReport(tripId: number | null): Promise<void> {
    const report: QueuedReport = {
      id: generateUuid(),
      reportedAt: new Date(getServerTime()).toISOString(),
      tripId,
      position: null,
      accuracyMeters: null,
      isDelivered: false,
    };
    await this.store.saveReport(report);
    let waitTimer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      this.attachPosition(report),
      new Promise<void>(resolve => (waitTimer = setTimeout(resolve, FIRST_FIX_WAIT_MS))),
    ]);
    clearTimeout(waitTimer);
    await this.flush();
  }

  /** Requests the device's position and queues it for a report that is queued or delivered. */
  async attachPosition({ id, reportedAt }: Pick<QueuedReport, 'id' | 'reportedAt'>): Promise<void> {
    const fix = await this.requestFix().catch(() => null);
    if (!fix || !this.isRunning()) return;
    await this.store.saveReport({
      ...(this.store.findReport(id) ?? { id, reportedAt, tripId: null, isDelivered: true }),
      position: { lat: fix.lat, lng: fix.lng },
      // iOS reports an unknown accuracy as a negative number.
      accuracyMeters: fix.accuracyMeters >= 0 ? fix.accuracyMeters : null,
    });
    void this.flush();
  }

  /** Attempts every queued report once. Never rejects. */
  async flush(): Promise<void> {
    await this.store.syncStorage();
    await Promise.all(this.store.getReports().map(report => this.deliverReport(report)));
  }

  private isRunning(): boolean {
    return this.retryTimer !== null;
  }

  private async requestFix(): Promise<LocationFix | null> {
    const { location } = this.options;
    if ((await location.requestPermission()) === 'denied') return null;
    return location.getCurrentFix({ timeoutMs: LATE_FIX_TIMEOUT_MS });
  }

  private async deliverReport(report: QueuedReport): Promise<void> {
    if (!this.isRunning() || this.sendingReportIds.has(report.id)) return;
    this.sendingReportIds.add(report.id);
    try {
      await this.options.sendReport(report);
    } catch {
      // Whatever the failure, the report stays queued for the next flush.
      return;
    } finally {
      this.sendingReportIds.delete(report.id);
    }
    // After `stop`, a newer queue may own the stored value; it repeats the report harmlessly.
    if (!this.isRunning()) return;
    const currentReport = this.store.findReport(report.id);
    if (!currentReport || currentReport === report) {
      await this.store.removeReport(report.id);
      return;
    }
    // A position was attached while the request was in flight.
    await this.store.saveReport({ ...currentReport, isDelivered: true });
    await this.flush();
  }
}
