import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { QueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

/** Loading blocks the JavaScript thread, which must first be free to open the prompt. */
const PRELOAD_DELAY_MS = 150;

/** With Metro's `inlineRequires`, a module is evaluated when one of its exports is first read. */
function loadHomeLibraries(): unknown[] {
  return [
    Animated,
    GestureDetector,
    KeyboardProvider,
    QueryClient,
    Svg,
    createBottomTabNavigator,
    format,
  ];
}

/** Loads Home's largest libraries while the user is busy with the unlock prompt. */
export function useLibraryPreload(): void {
  useEffect(() => {
    const timer = setTimeout(loadHomeLibraries, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
