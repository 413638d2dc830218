import type {HealthReading} from '@chalkspot/core/activity/days';

/** iOS hides a refusal, so there `granted` means only that the member was asked. */
export type HealthAccess =
  'unavailable' | 'installRequired' | 'notGranted' | 'granted';

export interface HealthService {
  source: 'healthConnect' | 'healthKit';
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's prompt, if the system still allows one. A refusal resolves too. */
  requestAccess(): Promise<void>;
  /**
   * Returns the totals of each local date from `start` to `end`, which are local
   * midnights. A total without data is omitted. Call it only when access is
   * `granted`. It rejects while the store is unreadable, as on a locked phone.
   */
  listReadings(start: Date, end: Date): Promise<HealthReading[]>;
  /** Opens the screen on which access is granted, or the health app is installed. */
  openSettings(): Promise<void>;
}
