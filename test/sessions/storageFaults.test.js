import { simulateLaps } from '../../dev/simulator';
import { createFailingStore } from '../standIns/failingStore';
import { launchSessions } from './support/launchSessions';

const NEWER_VALUE = '{"version":2,"data":{"shape":"unknown"}}';
const { fixes } = simulateLaps({ lapCount: 2 });

let session;
let storedValues;
let recordKey;
let firstLapKey;

beforeAll(async () => {
  const app = await launchSessions();
  session = await app.recordSession(fixes);
  storedValues = app.keyValueStore.values;
  recordKey = `session:${session.id}`;
  firstLapKey = `lap:${session.id}:1`;
});

/** Returns the stored values with `changes` applied; null removes a key. */
function changeValues(changes) {
  const values = new Map([...storedValues, ...Object.entries(changes)]);
  return new Map([...values].filter(([, value]) => value !== null));
}

test.each([
  ['truncated', '{"version":1,"data":{"na'],
  ['of the wrong shape', '{"version":1,"data":{"laps":7}}'],
  ['null', 'null'],
  ['missing', null],
])('a record that is %s is rebuilt from the laps', async (_, text) => {
  const app = await launchSessions({
    values: changeValues({ [recordKey]: text }),
  });

  expect(app.listSessions()).toEqual([session]);
  expect(await app.sessions.loadSessionFixes(session.id)).toHaveLength(
    fixes.length,
  );
});

test('a damaged lap value costs only the trace of that lap', async () => {
  const app = await launchSessions({
    values: changeValues({ [firstLapKey]: '{' }),
  });

  expect(app.listSessions()).toEqual([session]);
  await expect(app.sessions.loadLapFixes(session.laps[0].id)).rejects.toThrow(
    'damaged',
  );
  expect(
    (await app.sessions.loadLapFixes(session.laps[1].id)).length,
  ).toBeGreaterThan(600);
});

test('a session of a newer format is left untouched', async () => {
  const values = changeValues({ [recordKey]: NEWER_VALUE });

  const app = await launchSessions({ values });
  await app.sessions.startSession();

  expect(Object.fromEntries(app.keyValueStore.values)).toMatchObject(
    Object.fromEntries(values),
  );
});

test('laps of a newer format are not rebuilt into a record', async () => {
  const values = changeValues({
    [recordKey]: null,
    [firstLapKey]: NEWER_VALUE,
  });

  const app = await launchSessions({ values });

  expect(app.keyValueStore.values).toEqual(values);
});

test('a record that cannot be read is not overwritten', async () => {
  const keyValueStore = createFailingStore(changeValues({}));
  keyValueStore.shouldFailRead = key => key === recordKey;

  const app = await launchSessions({ keyValueStore });

  expect(app.listSessions()[0].laps).toEqual(session.laps);
  expect(keyValueStore.attemptCount).toBe(0);
});

test('a failed load can be retried', async () => {
  const keyValueStore = createFailingStore(changeValues({}));
  keyValueStore.shouldFailRead = () => true;
  const { sessions } = await launchSessions({ keyValueStore });
  expect(sessions.store.getState().hasLoadError).toBe(true);
  keyValueStore.shouldFailRead = () => false;

  await sessions.load();

  expect(sessions.store.getState()).toMatchObject({
    hasLoadError: false,
    sessions: [session],
  });
});

describe('while the store is full', () => {
  async function recordOnFullStore() {
    const app = await launchSessions({ values: storedValues });
    app.keyValueStore.shouldFailWrite = ({ value }) =>
      value !== null && app.keyValueStore.values.has(firstLapKey);
    const unsavedSession = await app.recordSession(fixes);
    return { ...app, unsavedSession };
  }

  test('a whole session shows one toast', async () => {
    const { toastKeys } = await recordOnFullStore();

    expect(toastKeys).toEqual(['sessions.notSavedToast']);
  });

  test('the unsaved session opens from memory', async () => {
    const { sessions, unsavedSession } = await recordOnFullStore();

    expect(await sessions.loadSessionFixes(unsavedSession.id)).toHaveLength(
      fixes.length,
    );
    expect(await sessions.loadLapFixes(unsavedSession.laps[0].id)).toEqual(
      await sessions.loadLapFixes(session.laps[0].id),
    );
  });

  test('deleting an older session makes room for the unsaved one', async () => {
    const app = await recordOnFullStore();

    await app.sessions.deleteSession(session.id);
    await app.advanceClock(5000);

    expect((await app.relaunch()).listSessions()).toEqual([app.unsavedSession]);
  });
});
