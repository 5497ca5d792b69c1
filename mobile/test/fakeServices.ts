import { randomUUID } from 'node:crypto';

import { createUnavailableBilling } from '@/services/billing';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeMicrophone, createFakePush, createFakeSocket } from './fakePartnerServices';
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

function createFakeReminders() {
  /** `promptAnswer` is what the user answers when asked for permission. */
  const device = { permission: 'askable', promptAnswer: 'granted', reminders: [] };
  return {
    device,
    getPermission: async () => device.permission,
    requestPermission: async () => (device.permission = device.promptAnswer),
    openSettings: jest.fn(async () => undefined),
    scheduleReminders: async (reminders) => void (device.reminders = reminders),
    cancelReminders: async () => void (device.reminders = []),
  };
}

export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    applySystemAppearance: jest.fn(),
    createBilling: createUnavailableBilling,
    audioPlayer: { play: jest.fn(async () => undefined), stop: jest.fn() },
    createSocket: jest.fn(createFakeSocket),
    createUuid: randomUUID,
    databaseFiles: createSqlJsFiles(),
    files: {
      pickFile: jest.fn(async () => null),
      shareFile: jest.fn(async () => undefined),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    DateTimePicker: FakeDateTimePicker,
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    push: { ...createFakePush(), ...createFakeReminders() },
    reportError: jest.fn(),
    secureStorage: createFakeStorage(),
    sharing: { copyText: jest.fn(), shareText: jest.fn(), shareImage: jest.fn() },
    signInBrowser: {
      createRequest: jest.fn(async () => ({
        state: 'test-state',
        codeVerifier: 'test-verifier',
        redirectUri: 'pairakeet://auth/callback',
        prompt: async () => randomUUID(),
      })),
    },
    speech: { speak: jest.fn(async () => 'ended'), stop: jest.fn(async () => undefined) },
    withAudioForm: (_clip, upload) => upload(new FormData()),
  };
}
