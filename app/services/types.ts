import type { ComponentType } from 'react';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-IN`. */
  languageTag: string;
  /** ISO 4217 code; undefined when the device's locale has no region. */
  currency: string | undefined;
  /** IANA name, possibly a legacy alias such as `Asia/Calcutta`. */
  timeZone: string;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'granted'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Requests the location permission if needed, then reads the position once. */
  getCurrentPosition: () => Promise<PositionResult>;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export interface PinMapProps {
  coordinates: Coordinates;
  onChange: (coordinates: Coordinates) => void;
}

/** The device capabilities that an entry point injects into the app. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  /** Encrypted storage for secrets such as the session token. */
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  locale: DeviceLocale;
  location: LocationService;
  links: LinkService;
  hideSplashScreen: () => Promise<void>;
  /** A map with a movable pin that fills its parent; null when the build has no map provider. */
  PinMap: ComponentType<PinMapProps> | null;
}
