import * as fc from 'fast-check';
import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import { selectPalettes } from '../../../src/stores/paletteStore';
import { flushPromises, launchSyncedDevice } from '../../support/sync/device';

const DEVICE_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;
const START_MS = Date.UTC(2027, 0, 1);

/**
 * Each device has its own replica of the cloud, as with iCloud's cache, so a snapshot reaches another
 * device only through `deliverSnapshot`. That produces late uploads and stale reads.
 */
async function launchNode(skewMs) {
  const cloud = createFakeCloud();
  const device = await launchSyncedDevice({ cloud });
  const snapshotName = `palettes.v1.${device.storage.rows.get('sync/installationId')}`;
  return { cloud, device, snapshotName, skewMs };
}

async function deliverSnapshot({ cloud, snapshotName }, target) {
  if (!cloud.snapshots.has(snapshotName)) return;
  target.cloud.snapshots.set(snapshotName, cloud.snapshots.get(snapshotName));
  target.cloud.emitChange();
  await flushPromises();
}

const getPalettes = ({ device }) => selectPalettes(device.paletteStore.getState());

function editPalette(node, selector, edit) {
  const palettes = getPalettes(node).sort((first, second) => first.name.localeCompare(second.name));
  if (palettes.length === 0) return undefined;
  const { id } = palettes[selector % palettes.length];
  edit(id);
  return node.device.getRecord(id);
}

// Each edit returns the version that it created. Names are unique, so a name identifies a version.
const EDITS = {
  add: ({ node: { device }, name }) => device.getRecord(device.addPalette(name)),
  rename: ({ node, selector, name }) =>
    editPalette(node, selector, (id) => node.device.renamePalette(id, name)),
  delete: ({ node, selector }) => editPalette(node, selector, node.device.deletePalette)
};

const EVENTS = {
  sync: ({ node }) => node.device.retrySync(),
  deliver: ({ node, nodes, selector }) => deliverSnapshot(node, nodes[selector % DEVICE_COUNT]),
  disconnect: ({ node }) => node.device.network.setOnline(false),
  reconnect: ({ node }) => node.device.network.setOnline(true),
  restart: async ({ node }) => (node.device = await node.device.relaunch())
};

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...['add', 'rename', 'rename', 'rename', 'delete', 'sync', 'sync', 'sync'],
    ...['deliver', 'deliver', 'deliver', 'deliver', 'disconnect', 'reconnect', 'restart']
  ),
  nodeIndex: fc.nat(DEVICE_COUNT - 1),
  selector: fc.nat(5),
  elapsedMs: fc.constantFrom(0, 0, 0, 0, 1, 1000, 20 * DAY_MS)
});

const FIRST_STEP = { type: 'add', nodeIndex: 0, elapsedMs: 0 };

const skewsArbitrary = fc.array(fc.constantFrom(0, 0, 1, -5000, DAY_MS, -40 * DAY_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT
});

/** Returns every version that the steps created. */
async function runSteps(nodes, steps, namePrefix) {
  const versions = [];
  let timeMs = START_MS;
  for (const [index, { type, nodeIndex, selector, elapsedMs }] of steps.entries()) {
    const node = nodes[nodeIndex];
    timeMs += elapsedMs;
    jest.setSystemTime(timeMs + node.skewMs);
    if (type in EDITS)
      versions.push(EDITS[type]({ node, selector, name: `${namePrefix} ${index}` }));
    else await EVENTS[type]({ node, nodes, selector });
  }
  return versions.filter(Boolean);
}

async function exchangeAllSnapshots(nodes) {
  for (const { device } of nodes) {
    device.network.setOnline(true);
    await device.retrySync();
  }
  for (const source of nodes) {
    for (const target of nodes) await deliverSnapshot(source, target);
  }
}

/** The oracle, independent of `compareVersions`: by time, then deletion, then name. */
function getExpectedNames(versions) {
  const getSortKey = ({ updatedAt, deletedAt, name }) =>
    `${updatedAt} ${deletedAt === null ? 0 : 1} ${name}`;
  const sorted = [...versions].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1
  );
  const latestVersions = new Map(sorted.map((version) => [version.id, version]));
  return [...latestVersions.values()]
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ name }) => name)
    .sort();
}

test('three devices converge on the latest version of each palette', async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 80, size: 'max' });

  await fc.assert(
    fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skews, steps) => {
      jest.clearAllTimers();
      const nodes = await Promise.all(skews.map(launchNode));
      // A palette that all devices hold from the start makes concurrent edits frequent.
      const sharedVersions = await runSteps(nodes, [FIRST_STEP], 'Shared');
      await exchangeAllSnapshots(nodes);
      const versions = await runSteps(nodes, steps, 'Version');
      const expectedNames = getExpectedNames([...sharedVersions, ...versions]);
      await exchangeAllSnapshots(nodes);

      // A new installation sees only the cloud, so this shows that the cloud converged as well.
      const newDevice = await launchSyncedDevice({ cloud: nodes[0].cloud });
      for (const device of [...nodes.map((node) => node.device), newDevice]) {
        expect(device.getNames()).toEqual(expectedNames);
        expect(device.getStatus()).toBe('synced');
      }
    }),
    { numRuns: 150 }
  );
});
