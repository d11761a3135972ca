import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Animated as NativeAnimated, Modal } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useDependencies } from '../../contexts/DependenciesContext';
import { formatTime } from '../../domain/history/formatDate';
import { getNumberSeparators } from '../../domain/money/locale';
import { usePreload } from '../../hooks/usePreload';

function loadLibraries(languageTag: string): unknown[] {
  return [
    Animated,
    FlashList,
    GestureDetector,
    KeyboardProvider,
    Modal,
    NativeAnimated.View,
    QueryClient,
    Svg,
    createBottomTabNavigator,
    xchacha20poly1305,
    // date-fns and Intl load their locale data on the first call.
    formatTime(0),
    getNumberSeparators(languageTag),
  ];
}

/** Loads the largest libraries of Home and History during the unlock prompt. */
export function useLibraryPreload(): void {
  const { region } = useDependencies().device;
  usePreload(useCallback(() => loadLibraries(region.getLanguageTag()), [region]));
}
