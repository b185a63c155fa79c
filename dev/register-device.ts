import Constants from 'expo-constants';

import { registerApp } from '@/register-app';
import { deviceServices } from '@/services/device/device-services';
import { deviceSecureStorage } from '@/services/device/secure-storage';
import { createSessionManager } from '@/state/session';

import { getDevServerUrl } from './dev-server-url';
import { createFakeBilling } from './fake-billing';

const [bundlerHostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];

registerApp({
  ...deviceServices,
  createBilling: createFakeBilling,
  session: createSessionManager(deviceSecureStorage, getDevServerUrl(bundlerHostname)),
});
