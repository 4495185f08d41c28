import type { Href } from 'expo-router';

export type PushPath = Extract<Href, string>;

export interface PushMessage {
  /** The id of the server's Notification. */
  id: string;
  /** Shown on the lock screen, so it never holds an amount. */
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: PushPath;
}

/** `unavailable` is a browser that has no notifications to allow. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';
export type PushHandler = (message: PushMessage) => void;
type Unsubscribe = () => void;

export interface PushService {
  /** Asks for permission if need be, and returns this install's token, or null when denied. */
  register(): Promise<string | null>;
  /** Never asks. */
  permission(): Promise<PushPermission>;
  /** Fails if the message should have been shown and was not. */
  show(message: PushMessage): Promise<void>;
  /** A message arrived while the app was running. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** The user tapped a message. The tap that launched the app goes to the first handler. */
  onOpen(handler: PushHandler): Unsubscribe;
  /** Sets the work to do now and then while the app is out of sight, once registered. Call it at launch. */
  inBackground(work: () => Promise<void>): void;
  /** Takes back what was shown, stops the background work and forgets the token. */
  unregister(): Promise<void>;
}
