export interface Reminder {
  lessonId: string;
  at: Date;
  title: string;
  body: string;
}

/** The device's notifications, which Chalkhour uses for nothing but lesson reminders. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Makes these the only pending reminders. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  onOpened(listener: (lessonId: string) => void): () => void;
}
