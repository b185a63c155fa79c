import { getRandomValues } from 'expo-crypto';

// `uuid` calls `crypto.getRandomValues`, which Hermes lacks.
Object.assign(globalThis, { crypto: { getRandomValues } });
