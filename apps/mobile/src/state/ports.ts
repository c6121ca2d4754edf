import type { Files, KeyValueStorage, Route } from '@letterloft/installer';
import type { Analytics } from './analytics';

export interface Connection {
  online: boolean;
  /** Mobile data, or another connection that may cost money. */
  metered: boolean;
}

export interface Network {
  /** Reports the present connection soon after the call, then each change. Returns how to stop. */
  watch(listener: (connection: Connection) => void): () => void;
}

export interface Device {
  /** BCP 47 tags, most preferred first. */
  locales(): string[];
  /** ISO 3166 code. */
  region(): string | null;
  now(): Date;
  /** Reports at once whether the app is on screen, then each change. Returns how to stop. */
  watchForeground(listener: (foreground: boolean) => void): () => void;
}

/** All that an entry point hands to the app. */
export interface Ports {
  manifestUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  storage: KeyValueStorage;
  /** Kept until the app is deleted. */
  documents: Files;
  /** The system may empty this one. */
  cache: Files;
  /** The first that offers a family installs it. */
  routes: Route[];
  network: Network;
  device: Device;
  /** Makes a font file usable as `fontFamily: alias` inside this app only. */
  loadFace: (alias: string, uri: string) => Promise<void>;
  /** Absent when the build has no destination for usage events. */
  analytics?: Analytics;
}
