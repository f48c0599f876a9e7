import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootNavigation, RootRoutes } from './routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** The options of a task that slides up. It stays a card, because a native modal would cover the sheets and toasts. */
export const TASK_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export const useRootNavigation = () => useNavigation<RootNavigation>();
