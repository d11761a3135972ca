import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ObservableValue, Unsubscribe } from '../observableStore';

/** Items are readable only on this device, while it is unlocked. On iOS they survive an uninstall. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'no_screen_lock';

export interface Authentication {
  /** Shows the system prompt for fingerprint, face or the device passcode. Never rejects. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
}

/** `denied` means that only the system settings can grant it. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface ScannerViewProps {
  /** While false, the camera is released. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so the same text arrives repeatedly. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export type PhotoScanResult =
  { status: 'found'; text: string } | { status: 'no_code' } | { status: 'cancelled' };

export interface Scanner {
  View: ComponentType<ScannerViewProps>;
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Opens the system photo picker, which needs no library permission. */
  scanPhoto: () => Promise<PhotoScanResult>;
}

export type NfcAvailability = 'absent' | 'off' | 'on';

/** An undecoded NDEF record. `tnf` is its type name format. */
export interface NfcRecord {
  tnf: number;
  type: number[];
  payload: number[];
}

export type NfcReadResult =
  { status: 'read'; records: NfcRecord[] } | { status: 'cancelled' | 'timeout' | 'failed' };

export interface NfcReader {
  getAvailability: () => Promise<NfcAvailability>;
  /** Reads one tag and releases the reader, whatever the outcome. Never rejects. */
  readTag: (options: { signal: AbortSignal; timeoutMs: number }) => Promise<NfcReadResult>;
  openSettings: () => Promise<void>;
}

export interface BrowserViewProps {
  /** Must be https. Navigation to any other scheme is blocked. */
  url: string;
  /** Called when the page redirects to a `twofold:` URL. */
  onReturn: () => void;
  onLoadError: () => void;
}

export interface InAppBrowser {
  /** Fills its parent, keeps no cookies and gives the page no bridge to the app. */
  View: ComponentType<BrowserViewProps>;
}

export interface ScreenProtection {
  /** Blocks screenshots and recording until every caller has run its returned function. */
  blockCapture: () => () => void;
}

interface Region {
  /** ISO 3166 alpha-2, or null if the device names no region. */
  getCountryCode: () => string | null;
  /** BCP 47, such as `en-GB`. */
  getLanguageTag: () => string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** Shares `file` from a temporary copy, which is removed a minute after the share sheet closes. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes every temporary copy now, including those of a killed process. Never throws. */
  removeSharedFiles: () => void;
}

interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

export interface Links {
  /** The link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports links that arrive while the app runs. */
  subscribe: (onUrl: (url: string) => void) => Unsubscribe;
  /** Opens `url` in the system browser. Rejects unless it is https. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

/** `inactive` is the iOS app switcher or a system panel, but not a prompt that the app opened. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface DeviceServices {
  secureStorage: SecureStorage;
  authentication: Authentication;
  scanner: Scanner;
  nfc: NfcReader;
  browser: InAppBrowser;
  screenProtection: ScreenProtection;
  region: Region;
  sharing: Sharing;
  clipboard: Clipboard;
  links: Links;
  /** Whether the phone has a network connection. True until it is known to have none. */
  connectivity: ObservableValue<boolean>;
  appStatus: ObservableValue<AppStatus>;
  /** The system text size, not clamped. */
  fontScale: ObservableValue<number>;
}
