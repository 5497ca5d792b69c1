import fc from 'fast-check';

import type { OperationResult, SyncRequest } from '@/api/generated';
import { MILLISECONDS_PER_DAY } from '@/domain/localDates';
import { createJourney, updateJourney } from '@/storage/journeys';
import { getToday } from '@/storage/localStore';
import { listAllPhrases } from '@/storage/phraseQueries';
import { deletePhrase, updatePhrase } from '@/storage/phrases';
import { endSession, recordAnswer, startSession } from '@/storage/sessions';
import { listUnsyncedChanges, retryUnsyncedChanges } from '@/sync/unsyncedChanges';
import { addPhrase, JOURNEY } from '@test/testStore';

import { type Device, type Fault, openDevice, signIn, syncDevices } from './device';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const START_TIME = Date.parse('2027-05-10T12:00:00Z');

const WRITES = ['create', 'edit', 'edit', 'delete', 'rename', 'practise', 'retry'] as const;
const steps = fc.record({
  action: fc.constantFrom(...WRITES, 'create', 'kill', 'setClock', 'sync', 'sync', 'sync', 'sync'),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  fault: fc.constantFrom<Fault>('none', 'none', 'lostRequest', 'lostResponse'),
  writeDuringSync: fc.option(fc.constantFrom(...WRITES), { freq: 2 }),
  choice: fc.nat(1000),
});
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs random writes and faults on three devices, then syncs them until nothing is pending. */
export async function runSimulation(seed: number) {
  const account = await signIn({ isPremium: true });
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => openDevice(account)),
  );
  const { id: journeyId } = await createJourney(devices[0]!.store, JOURNEY);
  await syncDevices(...devices);

  // What the users did, recorded independently of the store.
  const phraseIds = new Set<string>();
  const editedTexts: string[] = [];
  const bonusDates = new Set<string>();
  let correctCount = 0;
  // Each operation's first outcome, in the order in which the server decided them.
  const outcomes = new Map<string, OperationResult & { operation: SyncRequest['operations'][0] }>();
  let textCount = 0;
  const createText = () => `text ${String((textCount += 1)).padStart(4, '0')}`;

  async function pickPhrase({ store }: Device, choice: number) {
    const phrases = await listAllPhrases(store, journeyId);
    phrases.sort((left, right) => left.target.localeCompare(right.target));
    return phrases[choice % phrases.length];
  }

  async function answerQuestion(device: Device, choice: number) {
    const phrase = await pickPhrase(device, choice);
    const sessionId = await startSession(device.store, { journeyId, mode: 'daily' });
    const isCorrect = choice % 3 > 0;
    const review = phrase && {
      phraseId: phrase.id,
      grade: isCorrect ? (4 as const) : (0 as const),
    };
    await recordAnswer(device.store, sessionId, { isCorrect, activeSeconds: 5, review });
    if (isCorrect) correctCount += 1;
    return sessionId;
  }

  const actions: Record<Step['action'], (device: Device, step: Step) => Promise<void>> = {
    async create({ store }) {
      phraseIds.add((await addPhrase(store, journeyId, { target: createText() })).id);
    },
    async edit(device, { choice }) {
      const phrase = await pickPhrase(device, choice);
      if (!phrase) return;
      const text = createText();
      editedTexts.push(text);
      await updatePhrase(device.store, phrase.id, choice < 500 ? { meaning: text } : { tip: text });
    },
    async delete(device, { choice }) {
      const phrase = await pickPhrase(device, choice);
      if (!phrase) return;
      phraseIds.delete(phrase.id);
      await deletePhrase(device.store, phrase.id);
    },
    async rename({ store }) {
      const name = createText();
      editedTexts.push(name);
      await updateJourney(store, journeyId, { name });
    },
    async practise(device, { choice }) {
      const sessionId = await answerQuestion(device, choice);
      await endSession(device.store, sessionId, { isFinished: true, activeSeconds: 9 });
      bonusDates.add(getToday(device.store));
    },
    async retry({ store }) {
      const change = (await listUnsyncedChanges(store)).find(({ canRetry }) => canRetry);
      if (change) await retryUnsyncedChanges(store, [change.id]);
    },
    async kill(device, { choice }) {
      await answerQuestion(device, choice);
      await device.restart();
    },
    async setClock({ clock }, { choice }) {
      clock.now = new Date(START_TIME + ((choice % 21) - 10) * MILLISECONDS_PER_DAY).toISOString();
    },
    async sync(device, step) {
      let pendingWrite = step.writeDuringSync;
      device.network.onExchange = async ({ operations }, { results }) => {
        results.forEach((result, index) => {
          if (outcomes.has(result.operationId)) return;
          outcomes.set(result.operationId, { ...result, operation: operations[index]! });
        });
        if (pendingWrite) await actions[pendingWrite](device, step);
        pendingWrite = null;
      };
      await device.sync(step.fault);
    },
  };

  for (const step of fc.sample(steps, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await actions[step.action](devices[step.deviceIndex]!, step);
  }
  for (const device of [...devices, ...devices]) {
    await actions.sync(device, { fault: 'none', writeDuringSync: null } as Step);
  }

  return {
    account,
    devices,
    journeyId,
    phraseIds,
    editedTexts,
    expectedXp: correctCount * 10 + bonusDates.size * 20,
    appliedOperations: [...outcomes.values()]
      .filter(({ status }) => status === 'applied')
      .map(({ operation }) => operation),
  };
}
