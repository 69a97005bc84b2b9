import { seedSeason } from '../../dev/seedSeason';
import { simulateLaps } from '../../dev/simulator';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { createSessionDraft } from '../../src/controllers/sessionDraft';
import { createSilentDrive, launchSessions } from './support/launchSessions';

const LOCAL_STORAGE_QUOTA_CHARACTERS = 5e6;
const { fixes } = simulateLaps({ lapCount: 2 });

function createArchive(draftFixes, name) {
  const clock = createVirtualClock();
  const drive = createSilentDrive(clock);
  const draft = createSessionDraft(drive);
  for (const fix of draftFixes) {
    clock.advanceSync(1000);
    drive.handleFix(fix);
  }
  return draft.finish(name);
}

const archive = createArchive(fixes);

test('a draft is stored exactly like a recorded session', async () => {
  const recordingApp = await launchSessions();
  await recordingApp.recordSession(fixes);
  const app = await launchSessions();

  await app.sessions.addSession(archive);

  expect(app.keyValueStore.values).toEqual(recordingApp.keyValueStore.values);
});

test('a draft without a usable fix has no archive', () => {
  expect(createArchive([])).toBeNull();
});

test('an archive restores the same values through JSON', async () => {
  const source = await launchSessions();
  const { id } = await source.recordSession(fixes);
  const json = JSON.stringify(await source.sessions.readArchive(id));
  const app = await launchSessions();

  await app.sessions.addSession(JSON.parse(json));

  expect(app.keyValueStore.values).toEqual(source.keyValueStore.values);
});

test('adding a session does not overwrite one with the same id', async () => {
  const app = await launchSessions();
  await app.sessions.addSession(createArchive(fixes, 'First import'));

  const isAdded = await app.sessions.addSession(archive);

  expect(isAdded).toBe(false);
  expect((await app.relaunch()).listSessions()).toMatchObject([
    { name: 'First import' },
  ]);
});

test('a deleted session can be added again', async () => {
  const app = await launchSessions();
  await app.sessions.addSession(archive);
  app.sessions.deleteSession(archive.id);

  await app.sessions.addSession(archive);

  expect((await app.relaunch()).listSessions()).toMatchObject([
    { lapCount: 2 },
  ]);
});

test('a refused write leaves nothing of the added session', async () => {
  const app = await launchSessions();
  app.keyValueStore.shouldFailWrite = ({ key }) =>
    key === `lap:${archive.id}:2`;

  await expect(app.sessions.addSession(archive)).rejects.toThrow('refused');

  expect(app.listSessions()).toEqual([]);
  expect(app.keyValueStore.values.size).toBe(0);
});

test('a refused addition does not claim that saving is retried', async () => {
  const app = await launchSessions();
  app.keyValueStore.shouldFailWrite = () => true;

  await expect(app.sessions.addSession(archive)).rejects.toThrow('refused');

  expect(app.toastKeys).toEqual([]);
});

test('deleting all data during an addition leaves nothing', async () => {
  const app = await launchSessions();
  let reset;
  app.keyValueStore.onWrite = () => {
    reset ??= app.sessions.reset();
  };

  await app.sessions.addSession(archive);
  await reset;

  expect(app.listSessions()).toEqual([]);
  expect(app.keyValueStore.values.size).toBe(0);
});

test('an archive whose id is not a session id is rejected', async () => {
  const app = await launchSessions();

  await expect(
    app.sessions.addSession({ ...archive, id: 'a:1' }),
  ).rejects.toThrow('Invalid format');
});

describe('a season of 500 sessions', () => {
  let seededApp;

  beforeAll(async () => {
    seededApp = await launchSessions();
    const { clock, sessions } = seededApp;
    await seedSeason({ services: { clock }, sessions }, { sessionCount: 500 });
  });

  test('loads without reading a fix', async () => {
    const app = await seededApp.relaunch();

    expect(app.listSessions()).toHaveLength(500);
    expect(
      app.keyValueStore.readKeys.filter(key => !key.startsWith('session')),
    ).toEqual([]);
  });

  test("fits in the preview's localStorage", () => {
    const storedText = [...seededApp.keyValueStore.values].flat().join('');

    expect(storedText.length).toBeLessThan(LOCAL_STORAGE_QUOTA_CHARACTERS);
  });
});
