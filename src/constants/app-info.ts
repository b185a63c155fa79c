import Constants from 'expo-constants';

/** Who runs the service. `app.config.ts` reads each value from the build's environment. */
export interface Operator {
  name?: string;
  contact?: string;
  termsUrl?: string;
  privacyPolicyUrl?: string;
}

export const APP_VERSION = Constants.expoConfig?.version ?? '0.0.0';

export const operator: Operator = Constants.expoConfig?.extra?.operator ?? {};
