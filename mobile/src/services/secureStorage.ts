import * as SecureStore from 'expo-secure-store';

/** Small JSON values that outlive the app's process and are hidden from other apps. */
export interface SecureStorage {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export const deviceSecureStorage: SecureStorage = {
  async read(key) {
    return JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null');
  },
  write: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value)),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
