import { hasUnsyncedEdit } from '../../libs/sync/reconcile';

// Sync itself never stores an unsynced palette with a new `updatedAt`, so it cannot trigger itself.
function hasNewLocalEdit(records, previousRecords) {
  return Object.values(records).some(
    (palette) =>
      hasUnsyncedEdit(palette) && palette.updatedAt !== previousRecords[palette.id]?.updatedAt
  );
}

/** Subscribes to every event that calls for a sync. Returns an unsubscribe function. */
export function subscribeToSyncTriggers({ services, paletteStore, scheduler, statusStore }) {
  const getStatus = () => statusStore.getState().status;
  const setStatus = (status) => statusStore.setState({ status, cause: null });

  function handlePaletteChange({ records }, previousState) {
    if (!hasNewLocalEdit(records, previousState.records)) return;
    if (getStatus() === 'synced') setStatus('syncing');
    scheduler.scheduleSync();
  }

  function handleNetworkChange(isOnline) {
    if (!isOnline) {
      setStatus('offline');
    } else if (getStatus() === 'offline') {
      setStatus('syncing');
      scheduler.resetBackoff();
      scheduler.requestSync();
    }
  }

  // Timers stop in the background, so a scheduled sync runs before the app is suspended.
  function handleAppStateChange(isActive) {
    if (isActive || scheduler.hasTimer()) scheduler.requestSync();
  }

  const unsubscribeFunctions = [
    paletteStore.subscribe(handlePaletteChange),
    services.network.subscribe(handleNetworkChange),
    services.appState.subscribe(handleAppStateChange),
    services.cloud.subscribe(scheduler.requestSync)
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
