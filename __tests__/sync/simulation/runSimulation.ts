import { randomInt, range, sample } from 'es-toolkit';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import seedrandom from 'seedrandom';
import { COLLEAGUE_ACCOUNTS, TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { removeAccountData } from '../../../src/features/sync/storage/accountData';
import { TestDisk } from '../TestDisk';
import { SimulatedNetwork } from './SimulatedNetwork';
import { SimulatedPhone } from './SimulatedPhone';
import { SimulatedServer } from './SimulatedServer';

const EVENT_COUNT = 60;
const MAX_EVENT_INTERVAL_MS = 400;
/** Exceeds two heartbeats, after which a silently dropped socket has been replaced. */
const QUIET_PERIOD_MS = 22_000;
const QUIET_TIMEOUT_MS = 600_000;
const QUIET_POLL_INTERVAL_MS = 1_000;

const USERS = Object.values({ ...TEST_ACCOUNTS, ...COLLEAGUE_ACCOUNTS });
const disks = USERS.map(() => new TestDisk());

type SimulationEvent = (phone: SimulatedPhone, server: SimulatedServer) => unknown;

const WEIGHTED_EVENTS: [weight: number, SimulationEvent][] = [
  [12, phone => phone.createNote()],
  [32, phone => phone.editNote()],
  [12, phone => phone.moveNote()],
  [5, phone => phone.deleteNote()],
  [8, phone => phone.undoEdit()],
  [3, phone => phone.deviceState.setState({ hasNetwork: false })],
  [8, phone => phone.deviceState.setState({ hasNetwork: true })],
  [3, phone => phone.crashApp().then(() => phone.startApp())],
  [3, (_phone, server) => sample([...server.roomMembers])?.dropConnection()],
  [1, (phone, server) => server.setRole(phone.account.user.id, 'viewer')],
  [6, (phone, server) => server.setRole(phone.account.user.id, 'editor')],
  [4, (_phone, server) => server.createBackup()],
];
const EVENTS = WEIGHTED_EVENTS.flatMap(([weight, event]) => range(weight).map(() => event));
const EVENTS_WITH_RESTORE = [
  ...EVENTS,
  ...range(3).map(() => (_phone, server) => server.restoreBackup()),
];

/** Runs one timer at a time, and all promise callbacks after each. */
async function advanceClock(durationMs: number) {
  let isElapsed = false;
  setTimeout(() => (isElapsed = true), durationMs);
  await waitForNextTask();
  while (!isElapsed) {
    jest.advanceTimersToNextTimer();
    await waitForNextTask();
  }
}

/** Ends all faults, then waits with no user action until a whole quiet period changes nothing. */
async function waitUntilQuiet(
  server: SimulatedServer,
  network: SimulatedNetwork,
  phones: SimulatedPhone[],
) {
  network.faultProbability = 0;
  for (const phone of phones) {
    phone.diskFailureProbability = 0;
    phone.deviceState.setState({ hasNetwork: true });
    server.setRole(phone.account.user.id, 'editor');
  }
  const isIdle = () =>
    phones.every(phone => phone.session.state.getState().syncStatus === 'synced');
  const startTimeMs = Date.now();
  const isQuiet = () =>
    Date.now() - Math.max(server.lastCommitTimeMs, startTimeMs) > QUIET_PERIOD_MS;
  while (!(isQuiet() && isIdle()) && Date.now() - startTimeMs < QUIET_TIMEOUT_MS) {
    await advanceClock(QUIET_POLL_INTERVAL_MS);
  }
  // The last transaction may still be running.
  await advanceClock(QUIET_POLL_INTERVAL_MS);
}

/** Returns what `phone` shows, and what it shows again after a restart without a network. */
async function collectPhoneOutcome(phone: SimulatedPhone) {
  const { syncStatus, lostTexts } = phone.session.state.getState();
  const items = [...phone.session.getItems()];
  await phone.crashApp();
  phone.deviceState.setState({ hasNetwork: false });
  await phone.startApp();
  await waitForNextTask();
  const storedItems = [...phone.session.getItems()];
  const recoveredItems = await phone.readRecoveredItems();
  await phone.crashApp();
  const userId = phone.account.user.id;
  return {
    userId,
    edits: phone.durableEdits,
    syncStatus,
    lostTexts,
    items,
    storedItems,
    recoveredItems,
  };
}

/** Runs 3 to 5 phones through random edits and faults. Every third seed includes restores. */
export async function runSimulation(seed: number) {
  jest.useFakeTimers({ now: 0 });
  seedrandom(`seed ${seed}`, { global: true });
  const server = new SimulatedServer();
  const network = new SimulatedNetwork(server);
  await server.createProject();
  const phones = range(randomInt(3, 6)).map(
    index => new SimulatedPhone(network.createAccount(USERS[index]), disks[index]),
  );
  await Promise.all(phones.map(phone => phone.startApp()));

  const events = seed % 3 === 0 ? EVENTS_WITH_RESTORE : EVENTS;
  for (let eventIndex = 0; eventIndex < EVENT_COUNT; eventIndex++) {
    await sample(events)(sample(phones), server);
    await advanceClock(randomInt(MAX_EVENT_INTERVAL_MS));
  }
  await waitUntilQuiet(server, network, phones);

  const phoneOutcomes = await Promise.all(phones.map(collectPhoneOutcome));
  jest.useRealTimers();
  for (const [index, disk] of disks.entries()) {
    disk.setFull(false);
    await removeAccountData(await disk.openDatabase(), USERS[index].id);
  }
  const { appliedOps, rolledBackOps } = server;
  return { phones: phoneOutcomes, serverItems: server.getLiveItems(), appliedOps, rolledBackOps };
}

export type SimulationOutcome = Awaited<ReturnType<typeof runSimulation>>;
