export * from './SyncManager';
