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

export type PhotoSource = 'camera' | 'library';

/** A local image file. Its size is in pixels, after applying the EXIF orientation. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PickPhotoResult =
  { status: 'picked'; photo: LocalPhoto } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** A square within a photo, in whole pixels from its top left corner. */
export interface CropRegion {
  x: number;
  y: number;
  size: number;
}

/** A file in the form that the runtime's `FormData` accepts. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface PhotoService {
  /** Requests the permission if needed, then opens the camera or the library. */
  pickPhoto: (source: PhotoSource) => Promise<PickPhotoResult>;
  /** Returns the URI of a new JPEG file that is `outputSize` pixels square. */
  cropPhoto: (uri: string, region: CropRegion, outputSize: number) => Promise<string>;
  createUploadPart: (uri: string) => Promise<UploadPart>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Opens the system's share sheet. Cancelling it is not an error. */
export interface SharingService {
  shareText: (text: string) => Promise<void>;
  /** Encodes the text as UTF-8. */
  shareFile: (file: TextFile) => Promise<void>;
}

/** Calendar dates as YYYY-MM-DD. Both limits are inclusive. */
export interface DatePickerOptions {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface CalendarProps extends DatePickerOptions {
  onSelect: (date: string) => void;
}

export interface DateDialogProps extends CalendarProps {
  onCancel: () => void;
}

/** Android has a complete date dialog; iOS has a calendar view that the app must present. */
export type DatePickerViews =
  { Dialog: ComponentType<DateDialogProps> } | { Calendar: ComponentType<CalendarProps> };

/** Identifies a notice and the record that it refers to. */
export interface NoticeReference {
  id: string;
  type: 'newOrder' | 'payment' | 'lowStock' | 'inquiry';
  refId: string;
}

export interface LocalNotice extends NoticeReference {
  title: string;
  body: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Prepares notifications for the installation that `token` identifies. */
  register: (token: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the system has stopped offering it. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Shows nothing when the permission is denied. */
  showLocal: (notice: LocalNotice) => Promise<void>;
  /** Reports each tap once, also the one that launched the app. Returns the unsubscribe function. */
  onMessage: (handler: (notice: NoticeReference) => void) => () => void;
  clearAll: () => Promise<void>;
}

export interface PinMapProps {
  coordinates: Coordinates;
  onChange: (coordinates: Coordinates) => void;
}

/** The device capabilities that an entry point injects into the app. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** Encrypted storage for secrets such as the session token. */
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  locale: DeviceLocale;
  location: LocationService;
  links: LinkService;
  photos: PhotoService;
  push: PushService;
  sharing: SharingService;
  datePicker: DatePickerViews;
  hideSplashScreen: () => Promise<void>;
  /** Makes the system's own views, such as pickers and the keyboard, follow the app's theme. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  /** A map with a movable pin that fills its parent; null when the build has no map provider. */
  PinMap: ComponentType<PinMapProps> | null;
}
