// Each `?sync=` mode, with the status line that it leads to.
const SYNC_STATUSES = {
  available: 'Synced',
  slow: 'Syncing',
  offline: 'Offline',
  noAccount: 'Unavailable – not signed in to cloud',
  refused: 'Unavailable – access refused',
  quotaExceeded: 'Unavailable – cloud storage is full',
  serviceError: 'Unavailable – cloud not responding',
  newerFormat: 'Unavailable – update needed',
  accountChanged: 'Off – account changed'
};

const createSyncState = (mode, statusText) => async (app) => {
  await app.open(`fixture=demo&sync=${mode}`);
  await app.tapButton('Settings');
  await app.toggleSync();
  await app.getText(statusText).waitFor();
};

module.exports = {
  async 'settings-sync-off'(app) {
    await app.open();
    await app.tapButton('Settings');
  },
  ...Object.fromEntries(
    Object.entries(SYNC_STATUSES).map(([mode, text]) => [
      `settings-sync-${mode}`,
      createSyncState(mode, text)
    ])
  )
};
