import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { infiniteStream, nat, sample } from 'fast-check';
import { ApiError, createUnreachableError } from '../src/api/ApiError';
import { listProposals } from '../src/domain/custody/proposals';
import { updateChild } from '../src/store/childMutations';
import { decideProposal, submitProposal } from '../src/store/custodyMutations';
import { selectRecords, selectSchedule } from '../src/store/selectors';
import { buildOverride } from '../test/factories';
import { expect, HOUR_MS, test } from './support/fixtures';
import { HeadlessDevice, indexRecords } from './support/HeadlessDevice';

const STEP_COUNT = 120;

function createPicker(seed) {
  const [numbers] = sample(infiniteStream(nat()), { seed, numRuns: 1, unbiased: true });
  return (items) => items[numbers.next().value % items.length];
}

const faults = {
  none: (send) => send(),
  lostRequest: () => Promise.reject(createUnreachableError('lost request')),
  lostResponse: (send) => send().finally(() => Promise.reject(createUnreachableError('lost response'))),
  repeat: (send) => send().then(send, send),
  unauthenticated: () => Promise.reject(new ApiError(401, 'unauthenticated', '')),
  rateLimited: () => Promise.reject(new ApiError(429, 'rate_limited', '')),
  serverError: () => Promise.reject(new ApiError(500, 'internal_error', '')),
};

/** Makes one edit with a unique name, and returns that name. */
async function makeEdit(device, pick, name) {
  const { engine, state, parent } = device;
  const openProposals = listProposals(selectSchedule(state)).filter(
    ({ records }) => records[0].status === 'proposed',
  );
  const kind = pick(openProposals.length > 0 ? ['rename', 'propose', 'decide'] : ['rename', 'propose']);
  if (kind === 'decide') {
    const proposal = pick(openProposals);
    await decideProposal(
      engine,
      proposal,
      proposal.records[0].proposedBy === parent.id ? 'withdraw' : pick(['accept', 'decline']),
    );
    return [];
  }
  const child = pick(selectRecords(state, 'children'));
  if (kind === 'rename') await updateChild(engine, child, { name });
  else {
    const fields = {
      id: randomUUID(),
      name,
      childIds: [child.id],
      status: 'proposed',
      proposedBy: parent.id,
    };
    await submitProposal(
      engine,
      { kind: 'overrides', records: [buildOverride('2027-03-05', '2027-03-06', parent.id, fields)] },
      name,
    );
  }
  return [name];
}

async function listAppliedNames(parent) {
  const { records } = await parent.api.call('GET', '/activity?limit=200');
  return records
    .filter(({ action }) => action === 'created' || action === 'updated')
    .map(({ current }) => current.name)
    .filter((name) => name.startsWith('edit'));
}

for (const seed of [1, 2, 3, 4, 5]) {
  test(`two devices converge on the server's records, with each edit applied once or refused (seed ${seed})`, async ({
    family,
  }) => {
    const [pick, pickFault] = [createPicker(seed), createPicker(-seed)];
    let faultNames = ['none'];
    const addFaults = (api) => ({
      ...api,
      call: (...values) => faults[pickFault(faultNames)](() => api.call(...values)),
    });
    const devices = [new HeadlessDevice(family.alex, addFaults), new HeadlessDevice(family.sam, addFaults)];
    for (const device of devices) {
      await device.restart();
      await device.engine.synchronize();
    }

    faultNames = [...Object.keys(faults), 'none', 'none', 'none'];
    const editNames = [];
    for (let step = 0; step < STEP_COUNT; step++) {
      const device = pick(devices);
      const action = pick([
        'edit',
        'edit',
        'edit',
        'edit',
        'synchronize',
        'synchronize',
        'restart',
        'changeClock',
      ]);
      if (action === 'edit') editNames.push(...(await makeEdit(device, pick, `edit ${step}`)));
      if (action === 'synchronize') await device.engine.synchronize();
      if (action === 'restart') await device.restart();
      if (action === 'changeClock') device.clockErrorMs = pick([-48, -1, 0, 1, 48]) * HOUR_MS;
      await sleep(pick([0, 5]));
    }

    faultNames = ['none'];
    for (const { engine } of [...devices, ...devices]) await engine.synchronize();
    for (const device of devices) {
      await device.restart();
      device.stop();
      expect(device.state.queue).toEqual([]);
      expect(device.state.records).toEqual(indexRecords(await device.parent.api.call('GET', '/sync')));
    }
    const refusedNames = devices.flatMap(({ state }) =>
      state.refusals.flatMap(({ body }) => body?.name ?? []),
    );
    expect([...(await listAppliedNames(family.alex)), ...refusedNames].sort()).toEqual(editNames.sort());
  });
}
