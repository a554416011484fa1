import { confirmPushedPalettes, reconcileRecords } from '../../libs/sync/reconcile';
import { assertNotAborted } from '../../libs/sync/syncError';

/** One complete sync: pull, merge, push. Resolves to the cloud's status; rejects if a call fails. */
export async function syncPalettes({ cloud, paletteStore, settingsStore, signal }) {
  const { putPalettes } = paletteStore.getState();
  const getPalettesById = () => paletteStore.getState().records;

  const remoteRecords = await cloud.pullRecords(settingsStore.getState().lastSyncAt, { signal });
  assertNotAborted(signal);
  const { palettesToStore, palettesToPush } = reconcileRecords(getPalettesById(), remoteRecords);
  putPalettes(palettesToStore);

  await cloud.pushRecords(palettesToPush, { signal });
  assertNotAborted(signal);
  putPalettes(confirmPushedPalettes(getPalettesById(), palettesToPush));
  settingsStore.getState().updateSettings({ lastSyncAt: new Date().toISOString() });

  return cloud.getStatus({ signal });
}
