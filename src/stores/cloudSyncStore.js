import { createStore } from 'zustand/vanilla';
import { hasUnsyncedEdit } from '../libs/sync/reconcile';
import { assertNotAborted, getFailureCode } from '../libs/sync/syncError';
import { createSyncNoticeStore } from './sync/syncNoticeStore';
import { syncPalettes } from './sync/syncPalettes';
import { createSyncScheduler } from './sync/syncScheduler';
import { subscribeToSyncTriggers } from './sync/syncTriggers';

export const SLOW_SYNC_MS = 10_000;

const TRANSIENT_FAILURES = ['offline', 'serviceError'];
const SIGN_IN_FAILURES = ['noAccount', 'refused'];

/**
 * `status` is "off", "syncing", "synced", "offline" or "unavailable". With "unavailable", `cause`
 * is "noAccount", "refused", "quotaExceeded", "serviceError" or "newerFormat"; with "off" it may be
 * "accountChanged"; otherwise it is null. No action rejects.
 */
export function createCloudSyncStore({ services, paletteStore, settingsStore, persistence }) {
  const { cloud, network, appState } = services;
  const noticeStore = createSyncNoticeStore(persistence);
  const scheduler = createSyncScheduler(runSync);
  const store = createStore(() => ({
    status: 'off',
    cause: null,
    startSync,
    enableSync,
    disableSync,
    retrySync,
    acknowledgeConflict
  }));

  // Exists only while sync is on; no cloud call is made without one.
  let session = null;

  const setStatus = (status, cause = null) => store.setState({ status, cause });
  const getPalettes = () => Object.values(paletteStore.getState().records);
  const setSyncEnabled = (syncEnabled) => settingsStore.getState().updateSettings({ syncEnabled });

  function setSyncState(palettes, syncState) {
    paletteStore.getState().putPalettes(palettes.map((palette) => ({ ...palette, syncState })));
  }

  function openSession({ isUserInitiated }) {
    session = {
      abortController: new AbortController(),
      shouldUnlinkAccount: isUserInitiated,
      shouldSignIn: isUserInitiated,
      unsubscribe: subscribeToSyncTriggers({
        services,
        paletteStore,
        scheduler,
        statusStore: store
      })
    };
    setStatus('syncing');
    scheduler.resetBackoff();
    return scheduler.requestSync();
  }

  function closeSession() {
    session?.abortController.abort();
    session?.unsubscribe();
    clearTimeout(session?.slowSyncTimer);
    session = null;
    scheduler.cancelTimer();
  }

  async function attemptSync(activeSession) {
    const { signal } = activeSession.abortController;
    // The account chooser opens only in direct response to the user, never on a later retry.
    const { shouldSignIn } = activeSession;
    activeSession.shouldSignIn = false;

    if (activeSession.shouldUnlinkAccount) await cloud.unlinkAccount();
    activeSession.shouldUnlinkAccount = false;
    if (!(await network.isOnline())) return 'offline';
    assertNotAborted(signal);
    if (shouldSignIn) await cloud.signIn();
    return syncPalettes({ cloud, paletteStore, settingsStore, signal });
  }

  function applyOutcome(outcome) {
    if (outcome === 'accountChanged') {
      noticeStore.setState({ hasAccountChanged: true });
      disableSync();
    } else if (outcome === 'available') {
      setStatus(getPalettes().some(hasUnsyncedEdit) ? 'syncing' : 'synced');
    } else if (outcome === 'offline') {
      setStatus('offline');
    } else {
      setStatus('unavailable', outcome);
    }

    if (!TRANSIENT_FAILURES.includes(outcome)) scheduler.resetBackoff();
    else if (appState.isActive()) scheduler.scheduleRetry();
  }

  // A routine pull or retry keeps the status unless it is slow, so the status line does not flicker.
  async function runSync() {
    const activeSession = session;
    if (!activeSession) return;
    activeSession.slowSyncTimer = setTimeout(() => setStatus('syncing'), SLOW_SYNC_MS);
    const outcome = await attemptSync(activeSession).catch(getFailureCode);
    clearTimeout(activeSession.slowSyncTimer);
    if (session === activeSession) applyOutcome(outcome);
  }

  function showOffStatus() {
    if (session) return;
    setStatus('off', noticeStore.getState().hasAccountChanged ? 'accountChanged' : null);
  }

  /** Call once the palettes and settings are loaded. Returns a function that stops all activity. */
  function startSync() {
    if (settingsStore.getState().syncEnabled) openSession({ isUserInitiated: false });
    else noticeStore.persist.rehydrate().then(showOffStatus);
    return closeSession;
  }

  async function enableSync() {
    if (session) return;
    noticeStore.setState({ hasAccountChanged: false });
    setSyncEnabled(true);
    setSyncState(
      getPalettes().filter(({ syncState }) => syncState === 'local'),
      'pending'
    );
    await openSession({ isUserInitiated: true });
  }

  function disableSync() {
    closeSession();
    setSyncEnabled(false);
    showOffStatus();
  }

  async function retrySync() {
    if (!session) return;
    if (SIGN_IN_FAILURES.includes(store.getState().cause)) session.shouldSignIn = true;
    setStatus('syncing');
    scheduler.resetBackoff();
    await scheduler.requestSync();
  }

  function acknowledgeConflict(paletteId) {
    const palette = paletteStore.getState().records[paletteId];
    if (palette?.syncState === 'conflict') setSyncState([palette], 'synced');
  }

  return store;
}
