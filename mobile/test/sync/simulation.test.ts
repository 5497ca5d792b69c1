import { getJourney } from '@/storage/journeys';
import { deleteLocalStore } from '@/storage/openLocalStore';
import { listAllPhrases } from '@/storage/phraseQueries';
import { getJourneyStats } from '@/storage/progress';
import { listUnsyncedChanges } from '@/sync/unsyncedChanges';

import { listSyncedRows, openDevice, syncDevices } from './device';
import { runSimulation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))('seed %i', (seed) => {
  let simulation: Awaited<ReturnType<typeof runSimulation>>;
  // It has only downloaded, so it shows what the server holds.
  let newDevice: Awaited<ReturnType<typeof openDevice>>;

  beforeAll(async () => {
    simulation = await runSimulation(seed);
    newDevice = await openDevice(simulation.account);
    await syncDevices(newDevice);
  });

  afterAll(async () => {
    for (const { store, databaseFiles } of [...simulation.devices, newDevice]) {
      await deleteLocalStore(store, databaseFiles);
    }
  });

  test('all devices converge', async () => {
    const serverRows = await listSyncedRows(newDevice.store);
    for (const { store } of simulation.devices) {
      expect(await listSyncedRows(store)).toEqual(serverRows);
    }
  });

  test('exactly the phrases that were created and not deleted exist', async () => {
    const phrases = await listAllPhrases(newDevice.store, simulation.journeyId);
    expect(new Set(phrases.map((phrase) => phrase.id))).toEqual(simulation.phraseIds);
  });

  test('each row holds its last acknowledged edits and review', async () => {
    const expectedRows = new Map<string, object>();
    for (const operation of simulation.appliedOperations) {
      if (operation.entity === 'review') {
        const { phraseId, grade: _grade, reviewedAt: _reviewedAt, ...schedule } = operation.fields;
        expectedRows.set(phraseId, { ...expectedRows.get(phraseId), ...schedule });
      } else if (operation.action !== 'delete') {
        const { entityId, fields } = operation;
        expectedRows.set(entityId, { ...expectedRows.get(entityId), ...fields });
      }
    }
    const journey = await getJourney(newDevice.store, simulation.journeyId);
    for (const row of [
      journey!,
      ...(await listAllPhrases(newDevice.store, simulation.journeyId)),
    ]) {
      expect(row).toMatchObject(expectedRows.get(row.id) ?? {});
    }
  });

  test('every edit was acknowledged or is listed as unsynced', async () => {
    const changes = await Promise.all(
      simulation.devices.map(({ store }) => listUnsyncedChanges(store)),
    );
    const operations = [
      ...simulation.appliedOperations,
      ...changes.flat().map((change) => change.operation),
    ];
    const keptValues = operations.flatMap((operation) =>
      operation.action === 'update' ? Object.values(operation.fields) : [],
    );
    expect(keptValues.sort()).toEqual(simulation.editedTexts);
  });

  test('XP counts every answer once', async () => {
    const { xp } = await getJourneyStats(newDevice.store, simulation.journeyId);
    expect(xp).toBe(simulation.expectedXp);
  });
});
