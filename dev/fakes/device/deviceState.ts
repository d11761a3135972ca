import type {
  AppStatus,
  AuthenticationResult,
  CameraPermission,
  NfcAvailability,
  NfcReadResult,
  PhotoScanResult,
  SharedFile,
} from '../../../src/services/device/deviceServices';

/** What the user and the surroundings do to the device. */
interface DeviceInputs {
  /** Text of the QR code in front of the camera. Cleared when the camera is released. */
  qrCode: string | null;
  photo: PhotoScanResult;
  cameraPermission: CameraPermission;
  /** What an `undetermined` permission becomes when the app asks for it. */
  cameraPromptResult: CameraPermission;
  nfcAvailability: NfcAvailability;
  /** Null keeps the prompt open. */
  authenticationResult: AuthenticationResult | null;
  countryCode: string | null;
  languageTag: string;
  fontScale: number;
  initialUrl: string | null;
  appStatus: AppStatus;
  isAirplaneModeOn: boolean;
  clipboardText: string;
}

/** Inputs that are delivered once and then reset to null. */
export interface DeviceEvents {
  nfcTag: NfcReadResult | null;
  incomingUrl: string | null;
  browserEvent: 'return' | 'load_error' | null;
}

/** What the app has done with the device. */
interface DeviceOutputs {
  authenticationPrompts: string[];
  isCameraActive: boolean;
  isTorchOn: boolean;
  isNfcReading: boolean;
  isCaptureBlocked: boolean;
  browserUrl: string | null;
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  openedUrls: string[];
  openedSettings: ('app' | 'nfc')[];
}

/** Plain JSON, so that Playwright and the control page can send it to a browser. */
export type DeviceState = DeviceInputs & DeviceEvents & DeviceOutputs;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  qrCode: null,
  photo: { status: 'cancelled' },
  cameraPermission: 'granted',
  cameraPromptResult: 'granted',
  nfcAvailability: 'on',
  authenticationResult: 'success',
  countryCode: 'US',
  languageTag: 'en-US',
  fontScale: 1,
  initialUrl: null,
  appStatus: 'active',
  isAirplaneModeOn: false,
  clipboardText: '',

  nfcTag: null,
  incomingUrl: null,
  browserEvent: null,

  authenticationPrompts: [],
  isCameraActive: false,
  isTorchOn: false,
  isNfcReading: false,
  isCaptureBlocked: false,
  browserUrl: null,
  sharedTexts: [],
  sharedFiles: [],
  openedUrls: [],
  openedSettings: [],
};
