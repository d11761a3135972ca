import { AppState, type AppStateStatus } from 'react-native';

import { createObservableStore, type ObservableValue } from '../observableStore';
import type { AppStatus } from './deviceServices';

let openPromptCount = 0;

/**
 * iOS makes the app inactive under its own Face ID, NFC, paste and permission prompts. Inside
 * `showPrompt` that is not reported, so the screen behind the prompt stays visible.
 */
export async function runSystemPrompt<Value>(showPrompt: () => Promise<Value>): Promise<Value> {
  openPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    openPromptCount -= 1;
  }
}

export function observeAppStatus(): ObservableValue<AppStatus> {
  const status = createObservableStore(convertAppState(AppState.currentState));
  AppState.addEventListener('change', (state) => {
    if (state !== 'inactive' || openPromptCount === 0) status.setValue(convertAppState(state));
  });
  return status;
}

function convertAppState(state: AppStateStatus): AppStatus {
  return state === 'background' || state === 'inactive' ? state : 'active';
}
