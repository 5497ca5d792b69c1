export * from './syncEngine';
export { getSyncState } from './syncState';
export {
  discardUnsyncedChange,
  listUnsyncedChanges,
  retryUnsyncedChange,
  type UnsyncedChange,
} from './unsyncedChanges';
