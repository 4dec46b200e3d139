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

export interface Notifications {
  /** Makes taps open their screens, until the returned function is called. `channelName` shows in Android's settings. */
  start(channelName: string): () => void;
  /** Asks the system's permission if it never has. Everything works without it. */
  askPermission(): Promise<boolean>;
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
