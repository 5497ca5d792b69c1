import { randomUUID } from 'node:crypto';

import { createUnavailableBilling } from '@/services/billing';

import { createSqlJsFiles } from './sqlJsDatabase';

function createFakeStorage() {
  const values = new Map();
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, JSON.parse(JSON.stringify(value))),
    remove: async (key) => void values.delete(key),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    applySystemAppearance: jest.fn(),
    createBilling: createUnavailableBilling,
    createUuid: randomUUID,
    databaseFiles: createSqlJsFiles(),
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => undefined) },
    network: createFakeNetwork(),
    secureStorage: createFakeStorage(),
    signInBrowser: {
      createRequest: jest.fn(async () => ({
        state: 'test-state',
        codeVerifier: 'test-verifier',
        redirectUri: 'pairakeet://auth/callback',
        prompt: async () => randomUUID(),
      })),
    },
    speech: { speak: jest.fn(async () => 'ended'), stop: jest.fn(async () => undefined) },
  };
}
