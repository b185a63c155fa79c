import { Platform } from 'react-native';

// Each branch loads modules that fail at import on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./preview/register-preview');
else require('./register-device');
