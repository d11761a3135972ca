import { defineForm } from './controlForm';

// The page fills each field from the device state's property of the same name.

export const deviceSettingsForm = defineForm({
  title: 'Phone settings',
  submitLabel: 'Apply',
  fields: {
    countryCode: {
      label: 'Region',
      placeholder: 'None',
      format: { pattern: '[A-Za-z]{2}', description: 'A country code such as US or NG' },
    },
    languageTag: {
      label: 'Language',
      format: { pattern: '[a-z]{2}(-[A-Z]{2})?', description: 'A tag such as de-DE' },
    },
    fontScale: { label: 'Text size', options: { '1': '1x', '1.2': '1.2x', '2.5': '2.5x' } },
    cameraPermission: {
      label: 'Camera',
      options: { granted: 'Allowed', undetermined: 'Not asked yet', denied: 'Denied' },
    },
    nfcAvailability: { label: 'NFC', options: { on: 'On', off: 'Off', absent: 'Absent' } },
  },
  submit: ({ countryCode, fontScale, ...settings }, { updateDevice }) =>
    updateDevice({
      ...settings,
      countryCode: countryCode.toUpperCase() || null,
      fontScale: Number(fontScale),
    }),
});

export const deviceStatusForm = defineForm({
  title: 'Phone status',
  submitLabel: 'Apply',
  fields: {
    isAirplaneModeOn: { label: 'Airplane mode', options: { false: 'Off', true: 'On' } },
    appStatus: {
      label: 'The app is in the',
      options: { active: 'Foreground', inactive: 'App switcher', background: 'Background' },
    },
    authenticationResult: {
      label: 'Fingerprint or face',
      options: {
        success: 'Recognised',
        failed: 'Not recognised',
        cancelled: 'Cancelled',
        no_screen_lock: 'No screen lock',
      },
    },
  },
  submit: ({ isAirplaneModeOn, ...status }, { updateDevice }) =>
    updateDevice({ ...status, isAirplaneModeOn: isAirplaneModeOn === 'true' }),
});
