// The stored form of an account's emergency queue. Every later release must keep reading version 1.
import { z } from 'zod';

const queuedReportSchema = z.object({
  id: z.string(),
  reportedAt: z.string(),
  tripId: z.number().nullable(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  accuracyMeters: z.number().nullable(),
  /** True when the server has the report and only a later position is still to be sent. */
  isDelivered: z.boolean(),
});

const storedQueueSchema = z.object({
  version: z.literal(1),
  reports: z.array(queuedReportSchema),
});

export type QueuedReport = z.infer<typeof queuedReportSchema>;

export function buildQueueKey(accountId: string): string {
  return `emergencyQueue.${accountId}`;
}

export function serializeQueue(reports: readonly QueuedReport[]): string {
  return JSON.stringify({ version: 1, reports });
}

/** Returns the stored reports, or null when `storedValue` is in no known format. */
export function parseQueue(storedValue: string): QueuedReport[] | null {
  try {
    return storedQueueSchema.parse(JSON.parse(storedValue)).reports;
  } catch {
    return null;
  }
}
