import type { Notification } from '@deskfolk/contract';
import { createContext } from 'react';

export interface Reminder {
  /** Scheduling the same event again replaces its reminder. */
  eventId: string;
  title: string;
  /** Null cancels the reminder. */
  fireAt: string | null;
}

export interface Notifier {
  /** May ask for permission, so the app calls it when the user first sets a reminder. */
  register(): Promise<void>;
  /** Returns a function that unsubscribes `handler`. */
  onReceive(handler: (notification: Notification) => void): () => void;
  schedule(reminder: Reminder): Promise<void>;
}

export interface Services {
  notifier?: Notifier;
  presetServerUrl?: string;
}

export const ServicesContext = createContext<Services>({});
