import { mapValues } from 'es-toolkit';
import {
  countUncontestedEdits,
  findDivergedPhones,
  findLostEdits,
  findOverruledDeletes,
  findOverwrittenItems,
  findRepeatedOps,
  findUnnoticedLostTexts,
  findVanishedItems,
} from './invariants';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
const TIMEOUT_PER_SEED_MS = 3_000;

const INVARIANTS = {
  'every phone converges to the server, in memory and on disk': findDivergedPhones,
  'no op is applied twice': findRepeatedOps,
  'no uncontested edit is lost': findLostEdits,
  'an edit overwrites only its own fields': findOverwrittenItems,
  'a delete beats an update': findOverruledDeletes,
  'no typed text is lost unnoticed': findUnnoticedLostTexts,
  'an item that a restore removed stays on the phone of its author': findVanishedItems,
};

const violationsByInvariant = mapValues(INVARIANTS, () => []);

beforeAll(async () => {
  let uncontestedEditCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
    const outcome = await runSimulation(seed);
    uncontestedEditCount += countUncontestedEdits(outcome);
    for (const [invariant, findViolations] of Object.entries(INVARIANTS)) {
      violationsByInvariant[invariant].push(
        ...findViolations(outcome).map(violation => ({ seed, violation })),
      );
    }
  }
  if (process.env.SIMULATION_SEED_COUNT) {
    process.stdout.write(`${SEED_COUNT} seeds, ${uncontestedEditCount} uncontested edits\n`);
  }
}, SEED_COUNT * TIMEOUT_PER_SEED_MS);

test.each(Object.keys(INVARIANTS))('%s', invariant => {
  expect(violationsByInvariant[invariant]).toEqual([]);
});
