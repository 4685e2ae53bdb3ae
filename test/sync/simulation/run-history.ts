import assert from 'node:assert/strict';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { countPendingChanges } from '@regulars/book/sync/pending-changes.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { createRandom } from '@regulars/dev/sample/random.ts';
import { getLatestCommit } from '@regulars/server/sync/commits.ts';
import { createTestOwner, updateOwner } from '../../support/backend.ts';
import { TEST_NOW } from '../../support/clock.ts';
import { SyncedPhone } from '../support/synced-phone.ts';
import * as actions from './actions.ts';
import { dumpBook, listConflictTexts, takeSnapshot } from './book-snapshot.ts';
import { EditLedger } from './edit-ledger.ts';
import { FaultyNetwork } from './faulty-network.ts';

const STEP_COUNT = 60;
const MAX_FINAL_ROUND_COUNT = 6;

/** Each history enables a random subset of the hazards, so that one hazard does not mask another. */
function pickHazards(random) {
  return {
    hasWrongClocks: random.pickBoolean(60),
    hasLapses: random.pickBoolean(40),
    hasArchives: random.pickBoolean(50),
    hasServerRestores: random.pickBoolean(40),
  };
}

function listWeightedActions({ hasWrongClocks, hasLapses, hasArchives, hasServerRestores }) {
  const weights = [
    [actions.addClient, 2],
    [actions.addVisit, 4],
    [actions.addNote, 1],
    [actions.editField, 18],
    [actions.editTags, 2],
    [actions.deleteRecord, 2],
    [actions.syncPhone, 12],
    [actions.stopBetweenPages, 3],
    [actions.deliverDelayedRequests, 1],
    [actions.setWrongClock, hasWrongClocks ? 3 : 0],
    [actions.changeTier, hasLapses ? 3 : 0],
    [actions.restoreFromCloud, hasLapses ? 2 : 0],
    [actions.exportBook, hasArchives ? 2 : 0],
    [actions.restoreBook, hasArchives ? 3 : 0],
    [actions.backUpServer, hasServerRestores ? 2 : 0],
    [actions.restoreServer, hasServerRestores ? 1 : 0],
    // Clearing a phone and then restoring the server would destroy the only copies of an edit.
    [actions.reinstall, hasServerRestores ? 0 : 1],
  ];
  return weights.flatMap(([action, weight]) => Array(weight).fill(action));
}

function openPhone({ backend, owner, directory, network, seed, createValue }) {
  const createId = () => deriveId(String(seed), createValue('id'));
  return SyncedPhone.open(backend, owner, join(directory, createValue('phone')), { fetch: network.fetch, createId });
}

async function runSteps(world, phones, hazards) {
  const { backend, random, network } = world;
  const weightedActions = listWeightedActions(hazards);
  network.faultPercent = random.pickItem([0, 10, 25]);
  network.beforeRequest = async () => {
    if (hazards.hasServerRestores && random.pickBoolean(1)) await actions.restoreServer(world);
  };
  await actions.backUpServer(world);
  await actions.addClient(world, phones[0]);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const action = random.pickItem(weightedActions);
    const phoneIndex = random.pickInteger(0, phones.length - 1);
    world.stepLog.push(`${action.name}(${phoneIndex})`);
    backend.clock.advanceBy(random.pickItem([1, 1000, 10 * MINUTE_MS]));
    await action(world, phones[phoneIndex]);
  }
}

/** Ends all faults, then syncs every phone until a whole round changes nothing. */
async function syncUntilStable({ backend, owner, network }, phones) {
  network.faultPercent = 0;
  network.beforeRequest = async () => {};
  await updateOwner(backend, owner.ownerId, { tier: 'cloudEmail' });
  await network.deliverDelayedRequests();

  for (let roundIndex = 0; roundIndex < MAX_FINAL_ROUND_COUNT; roundIndex += 1) {
    const { token } = await getLatestCommit(backend.db, owner.ownerId);
    for (const phone of phones) {
      backend.clock.advanceBy(1000);
      await phone.sync();
    }
    if (token === (await getLatestCommit(backend.db, owner.ownerId)).token) return;
  }
  assert.fail(`The cloud copy still changes after ${MAX_FINAL_ROUND_COUNT} rounds`);
}

async function assertConvergence(world, phones, { hasArchives, hasServerRestores }) {
  const newPhone = await openPhone(world);
  await newPhone.sync();
  const expectedDump = await dumpBook(newPhone.book);
  for (const { book } of phones) {
    assert.equal(await countPendingChanges(book), 0, 'Changes are still pending');
    assert.deepEqual(await dumpBook(book), expectedDump);
  }
  const savedTexts = hasArchives || hasServerRestores ? undefined : new Set(await listConflictTexts(newPhone.book));
  world.ledger.assertOutcome(await takeSnapshot(newPhone.book), savedTexts);
  await newPhone.book.close();
}

/** Runs three phones through the random history of `seed`. Rejects if they diverge or lose an edit. */
export async function runHistory(backend, seed) {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'regulars-simulation-'));
  backend.clock.setTime(TEST_NOW);
  const random = createRandom(seed);
  const valueCounts = {};
  const world = {
    backend,
    seed,
    random,
    directory: directory.path,
    owner: await createTestOwner(backend, { tier: 'cloudEmail' }),
    network: new FaultyNetwork(random),
    ledger: new EditLedger(),
    archives: [],
    serverBackups: [],
    stepLog: [],
    createValue(prefix) {
      valueCounts[prefix] = (valueCounts[prefix] ?? 0) + 1;
      return `${prefix}-${valueCounts[prefix]}`;
    },
  };
  const hazards = pickHazards(random);
  const phones = [await openPhone(world), await openPhone(world), await openPhone(world)];
  try {
    await runSteps(world, phones, hazards);
    await syncUntilStable(world, phones);
    await assertConvergence(world, phones, hazards);
  } catch (error) {
    throw new Error(`History ${seed} failed: ${error.message}\nSteps: ${world.stepLog.join(' ')}`, { cause: error });
  } finally {
    for (const { book } of phones) await book.close();
  }
}
