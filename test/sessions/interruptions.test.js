import fc from 'fast-check';
import { launchSessions, waitForWrites } from './support/launchSessions';
import {
  createDriveEvents,
  createScriptedDrive,
  filterFixesInLap,
  listFinishedLaps,
  listFixes,
} from './support/scriptedDrive';

const MAX_LOSS_MS = 2000;
const RECOVERY_DURATION_MS = 60000;

const eventsArbitrary = fc
  .array(
    fc.record({
      fixCount: fc.integer({ min: 1, max: 220 }),
      layout: fc.constantFrom('full', 'btg'),
      isDropped: fc.constantFrom(false, false, true),
    }),
    { minLength: 4, maxLength: 7 },
  )
  .map(createDriveEvents)
  .filter(events => listFinishedLaps(events).length > 0);

function checkProperty(numRuns, ...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), {
    seed: 3,
    numRuns,
    endOnFailure: true,
  });
}

async function launchScriptedApp() {
  const drive = createScriptedDrive();
  const app = await launchSessions({ drive });
  const settledEvents = [];

  async function recordEvents(events) {
    await app.sessions.startSession();
    for (const event of events) {
      drive.emitEvent(event);
      await waitForWrites();
      settledEvents.push(event);
    }
    return app.sessions.endSession();
  }

  return { ...app, settledEvents, recordEvents };
}

/** Runs `action`; returns what a kill after each of its writes would leave. */
async function captureKillPoints(app, action) {
  const killPoints = [];
  app.keyValueStore.onWrite = () =>
    killPoints.push({
      values: new Map(app.keyValueStore.values),
      settledEvents: [...app.settledEvents],
    });
  await action();
  expect(killPoints.length).toBeGreaterThan(2);
  return killPoints;
}

async function checkEachRecordingKill(events, checkRelaunch) {
  const app = await launchScriptedApp();
  const killPoints = await captureKillPoints(app, () =>
    app.recordEvents(events),
  );
  for (const { values, settledEvents } of killPoints) {
    const { sessions, listSessions } = await launchSessions({ values });
    await checkRelaunch({
      sessions,
      session: listSessions()[0],
      settledEvents,
    });
  }
}

// Comparing text is much quicker than toEqual on thousands of objects.
function expectSameFixes(actualFixes, expectedFixes) {
  expect(JSON.stringify(actualFixes)).toBe(JSON.stringify(expectedFixes));
}

describe('a kill after any write', () => {
  test('of recording and ending leaves every finished lap whole', () =>
    checkProperty(10, eventsArbitrary, events =>
      checkEachRecordingKill(
        events,
        async ({ sessions, session, settledEvents }) => {
          const settledLaps = listFinishedLaps(settledEvents);

          expect(session.state).toBe('ended');
          expect(session.laps.slice(0, settledLaps.length)).toMatchObject(
            settledLaps,
          );
          for (const lap of session.laps) {
            expectSameFixes(
              filterFixesInLap(await sessions.loadLapFixes(lap.id), lap),
              filterFixesInLap(listFixes(events), lap),
            );
          }
        },
      ),
    ));

  test('of recording and ending loses at most the last 2 s', () =>
    checkProperty(10, eventsArbitrary, events =>
      checkEachRecordingKill(
        events,
        async ({ sessions, session, settledEvents }) => {
          const storedFixes = await sessions.loadSessionFixes(session.id);
          const lostFixes = listFixes(settledEvents).slice(storedFixes.length);
          const lostMs =
            lostFixes.length > 0 ? lostFixes.at(-1).t - lostFixes[0].t : 0;

          expectSameFixes(
            storedFixes,
            listFixes(events).slice(0, storedFixes.length),
          );
          expect(lostMs).toBeLessThan(MAX_LOSS_MS);
        },
      ),
    ));

  test.each([
    ['deleting a session', (sessions, id) => sessions.deleteSession(id)],
    ['deleting all data', sessions => sessions.reset()],
  ])('of %s leaves nothing of it', (_, deleteData) =>
    checkProperty(10, eventsArbitrary, async events => {
      const app = await launchScriptedApp();
      const id = await app.recordEvents(events);

      const killPoints = await captureKillPoints(app, () =>
        deleteData(app.sessions, id),
      );

      for (const { values } of killPoints) {
        const relaunched = await launchSessions({ values });
        expect(relaunched.listSessions()).toEqual([]);
        expect(relaunched.keyValueStore.values.size).toBe(0);
      }
    }),
  );

  test('of adding a session, but the last, leaves nothing of it', () =>
    checkProperty(10, eventsArbitrary, async events => {
      const source = await launchScriptedApp();
      const archive = await source.sessions.readArchive(
        await source.recordEvents(events),
      );
      const app = await launchScriptedApp();

      const killPoints = await captureKillPoints(app, () =>
        app.sessions.addSession(archive),
      );

      for (const { values } of killPoints.slice(0, -1)) {
        const relaunched = await launchSessions({ values });
        expect(relaunched.keyValueStore.values.size).toBe(0);
      }
    }));
});

describe('an outage that begins at any write', () => {
  const failureCountArbitrary = fc.integer({ min: 1, max: 8 });

  async function runWithOutage(app, { firstIndex, failureCount }, action) {
    const outageStart = app.keyValueStore.attemptCount + firstIndex;
    app.keyValueStore.shouldFailWrite = ({ attemptIndex }) =>
      attemptIndex >= outageStart && attemptIndex < outageStart + failureCount;
    await action();
    app.keyValueStore.shouldFailWrite = () => false;
    await app.advanceClock(RECOVERY_DURATION_MS);
  }

  test('of recording and ending shows one toast and loses nothing', () =>
    checkProperty(
      3,
      eventsArbitrary,
      failureCountArbitrary,
      async (events, failureCount) => {
        const healthyApp = await launchScriptedApp();
        await healthyApp.recordEvents(events);

        for (
          let firstIndex = 0;
          firstIndex < healthyApp.keyValueStore.attemptCount;
          firstIndex++
        ) {
          const app = await launchScriptedApp();
          await runWithOutage(app, { firstIndex, failureCount }, () =>
            app.recordEvents(events),
          );

          expect(app.toastKeys).toEqual(['sessions.notSavedToast']);
          expect(app.keyValueStore.values).toEqual(
            healthyApp.keyValueStore.values,
          );
        }
      },
    ));

  test('of deleting leaves nothing of the session', () =>
    checkProperty(
      10,
      eventsArbitrary,
      failureCountArbitrary,
      async (events, failureCount) => {
        const source = await launchScriptedApp();
        const id = await source.recordEvents(events);

        for (
          let firstIndex = 0;
          firstIndex <= source.keyValueStore.values.size;
          firstIndex++
        ) {
          const app = await source.relaunch();
          await runWithOutage(app, { firstIndex, failureCount }, () =>
            app.sessions.deleteSession(id),
          );

          expect(app.keyValueStore.values.size).toBe(0);
        }
      },
    ));
});
