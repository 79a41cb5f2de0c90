/* eslint-disable @typescript-eslint/no-require-imports -- Each module imports libraries that throw in the other environments. */
import '@expo/metro-runtime';

import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/start');
else if (isRunningInExpoGo()) require('./phone/start-expo-go');
else require('./phone/start-debug-build');
