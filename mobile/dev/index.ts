import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each entry imports modules that the other platform cannot load.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  require('./browserEntry');
} else {
  require('./phoneEntry');
}
