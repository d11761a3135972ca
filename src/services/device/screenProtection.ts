import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenProtection } from './deviceServices';

let callCount = 0;

export const screenProtection: ScreenProtection = {
  blockCapture() {
    // expo-screen-capture keeps blocking until every key has been released.
    callCount += 1;
    const key = `block-${callCount}`;
    void preventScreenCaptureAsync(key);
    return () => void allowScreenCaptureAsync(key);
  },
};
