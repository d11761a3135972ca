import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { runSystemPrompt } from './appStatus';
import type { Authentication, AuthenticationResult } from './deviceServices';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_screen_lock';
  // The device passcode stays allowed, so that a changed fingerprint or face locks nobody out.
  const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  if (result.success) return 'success';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export const authentication: Authentication = {
  authenticate: (promptMessage) =>
    runSystemPrompt(() => showPrompt(promptMessage)).catch(() => 'failed'),
};
