interface ScheduledNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
  /** The translated name that Android's Settings shows for the app's one channel. */
  channelName: string;
}

export interface Notifications {
  /** Replaces a notification with the same `id`. iOS keeps at most 64. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelAll(): Promise<void>;
}
