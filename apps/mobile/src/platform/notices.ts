import { showToast } from '../ui/toast.tsx';

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** That screen is open already. */
  isOpen?: boolean;
}

export interface ScheduledNotice extends Notice {
  /** Milliseconds from now: the phone's clock may be wrong, but it runs at the right speed. */
  delay: number;
}

export interface NoticeAccess {
  isAllowed: boolean;
  /** False where Android withholds exact alarms, so that a scheduled notice comes up to an hour early. */
  isPunctual: boolean;
}

export interface Notifications {
  /** Makes taps open their screens, until the returned function is called. `channelName` shows in Android's settings. */
  start(channelName: string): () => void;
  access(): Promise<NoticeAccess>;
  /** For a tap: asks whenever the system still would. `show` and `schedule` ask only once. All works without it. */
  askPermission(): Promise<boolean>;
  /** Opens the system's switch for exact alarms. */
  askPunctuality(): Promise<void>;
  /** Null without permission, which it never asks for, and in a build with no Expo project. */
  pushToken(): Promise<string | null>;
  show(notice: Notice): Promise<void>;
  /** Replaces everything that was scheduled. */
  schedule(notices: ScheduledNotice[]): Promise<void>;
  /** Removes what is scheduled and what is on show. */
  clear(): Promise<void>;
}

export function toastNotice({ title, body, path, isOpen }: Notice): void {
  showToast(title, { message: body, tone: 'info', opens: isOpen ? undefined : path });
}
