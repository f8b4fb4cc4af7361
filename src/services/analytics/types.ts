import type { NoteSource } from '../../library/types';
import type { GatedAction } from '../../subscription/access';
import type { BillingPeriod } from '../billing/types';

/** Properties are numbers, booleans or string literals, so none can hold note text. */
export interface AnalyticsEvents {
  app_opened: { isPro: boolean };
  recording_finished: { durationSec: number };
  scan_finished: { pageCount: number };
  note_saved: { source: NoteSource };
  note_exported: { format: 'pdf' | 'txt' };
  translation_finished: { isSuccessful: boolean };
  backup_created: { noteCount: number };
  backup_restored: { noteCount: number };
  paywall_opened: { action: GatedAction };
  purchase_completed: { period: BillingPeriod };
}

export interface Analytics {
  track<Name extends keyof AnalyticsEvents>(
    name: Name,
    props: AnalyticsEvents[Name],
  ): void;
  /** Sends the queued events now. */
  flushQueue(): void;
  /** Discards the queued events. */
  clearQueue(): void;
}
