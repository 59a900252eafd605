import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { runOperator } from '../../operator/program';
import { TEST_PORTS } from '../emulatorConfig';
import { createCallQueue } from '../load/callQueue';
import { createDevice, type Attempt, type Traffic } from '../load/device';
import { assertInvariants } from '../load/invariants';
import { prepareScenario, runMember, signUp } from '../load/scenario';
import { ensureTestEmulators } from './emulators';
import { addCleanupTask, runScript } from './processes';

// The Functions emulator serves one project and starts a process for each concurrent call, so the
// exported callables run in this process, on a project of their own. All members act at once, but
// their calls share a few slots: with 200 open transactions the Firestore emulator stops responding.

const PROJECT_ID = `demo-load-${randomUUID().slice(0, 8)}`;
const PROGRESS_INTERVAL_MS = 15_000;
const FIRESTORE_ADDRESS = `127.0.0.1:${TEST_PORTS.firestore}`;

const countSchema = z.coerce.number().int().min(1).max(1000);
const optionsSchema = z.object({ members: countSchema, concurrency: countSchema });

function deleteProjectData() {
  const databasePath = `projects/${PROJECT_ID}/databases/(default)`;
  return fetch(`http://${FIRESTORE_ADDRESS}/emulator/v1/${databasePath}/documents`, {
    method: 'DELETE',
  });
}

function printAttempts(attempts: Attempt[]) {
  const getLabel = ({ name, outcome }: Attempt) => `${name} ${outcome}`;
  const rows = [...new Set(attempts.map(getLabel))].sort().map((label) => {
    const durationsMs = attempts
      .filter((attempt) => getLabel(attempt) === label)
      .map(({ durationMs }) => Math.round(durationMs))
      .sort((first, second) => first - second);
    const medianMs = durationsMs[Math.floor(durationsMs.length / 2)];
    return [label, { count: durationsMs.length, medianMs, maxMs: durationsMs.at(-1) }];
  });
  console.table(Object.fromEntries(rows));
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      members: { type: 'string', default: '200' },
      concurrency: { type: 'string', default: '5' },
    },
  });
  const { members: memberCount, concurrency } = optionsSchema.parse(values);

  await ensureTestEmulators();
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  const callables = await import('../../functions/src');
  const firestore = getFirestore();
  addCleanupTask(deleteProjectData);

  const { plans, initialStocks } = await prepareScenario(firestore, memberCount);
  const traffic: Traffic = { attempts: [], callQueue: createCallQueue(concurrency) };
  const members = plans.map((plan) => ({ plan, device: createDevice(callables, traffic) }));
  await Promise.all(members.map(({ device }) => signUp(device)));

  const startedAt = performance.now();
  setInterval(() => {
    const lastName = traffic.attempts.at(-1)?.name;
    console.error(`attemptCount=${traffic.attempts.length} lastCallable=${lastName}`);
  }, PROGRESS_INTERVAL_MS);
  const reports = await Promise.all(
    members.map(({ device, plan }) => runMember(device, plan)),
  ).finally(() => printAttempts(traffic.attempts));
  await traffic.callQueue.waitUntilIdle();
  const durationSeconds = Math.round((performance.now() - startedAt) / 1000);

  await assertInvariants(firestore, reports, initialStocks);
  console.log(`The invariants hold: memberCount=${memberCount} durationSeconds=${durationSeconds}`);
  return runOperator(
    ['--project', PROJECT_ID, '--emulator', FIRESTORE_ADDRESS, 'ledger', 'verify'],
    {
      writeOutput: (text) => process.stdout.write(text),
      writeError: (text) => process.stderr.write(text),
      getNow: Date.now,
    },
  );
});
