import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Screens draw their own title bar. */
export const stackScreenOptions: NativeStackNavigationOptions = { headerShown: false };
