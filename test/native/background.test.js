import { installFakePhone } from './fakes/fakePhone';
import { createScriptedBackground } from '../../dev/standIns/scriptedBackground';
import { createBackgroundService } from '../../src/services/background';

const NOTIFICATION = { title: 'Session running', description: 'Recording' };

function setUpAdapter(platform) {
  const phone = installFakePhone(platform);
  return {
    phone,
    background: createBackgroundService(),
    setForeground: isForeground =>
      phone.appState.setState(isForeground ? 'active' : 'background'),
  };
}

function setUpStandIn() {
  const background = createScriptedBackground();
  return { background, setForeground: background.setForeground };
}

describe.each([
  ['iOS adapter', () => setUpAdapter('ios')],
  ['Android adapter', () => setUpAdapter('android')],
  ['stand-in', setUpStandIn],
])('background contract: %s', (name, setUp) => {
  test.each([true, false])('reports the foreground state %s', isForeground => {
    const { background, setForeground } = setUp();

    setForeground(isForeground);

    expect(background.isForeground()).toBe(isForeground);
  });

  test('notifies a listener until it unsubscribes', () => {
    const { background, setForeground } = setUp();
    const listener = jest.fn();
    const unsubscribe = background.subscribeToForeground(listener);

    setForeground(false);
    setForeground(true);
    unsubscribe();
    setForeground(false);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('accepts stop without start', async () => {
    await expect(setUp().background.stop()).resolves.toBeUndefined();
  });
});

describe('background adapter on iOS', () => {
  test('treats the inactive state as foreground', () => {
    const { phone, background } = setUpAdapter('ios');

    phone.appState.setState('inactive');

    expect(background.isForeground()).toBe(true);
  });

  test('starts no background task', async () => {
    const { phone, background } = setUpAdapter('ios');

    await background.start(NOTIFICATION);

    expect(phone.service.startCount).toBe(0);
  });
});

describe('background adapter on Android', () => {
  let phone, background;

  beforeEach(() => {
    ({ phone, background } = setUpAdapter('android'));
  });

  async function startService() {
    await background.start(NOTIFICATION);
    await phone.advance(100);
  }

  async function stopService() {
    await background.stop();
    await phone.advance(100);
  }

  test('shows the notification of a running service', async () => {
    await startService();

    expect(phone.service.notification).toEqual(NOTIFICATION);
  });

  test('runs the service when notifications are denied', async () => {
    phone.permissions.promptResult = 'denied';

    await startService();

    expect(phone.service.isRunning).toBe(true);
  });

  test('requests the notification permission once per launch', async () => {
    phone.permissions.promptResult = 'denied';

    await startService();
    await stopService();
    await startService();

    expect(phone.permissions.prompts).toEqual(['notifications']);
  });

  test('does not restart a running service', async () => {
    await startService();
    await startService();

    expect(phone.service.startCount).toBe(1);
  });

  test('stops a running service', async () => {
    await startService();

    await stopService();

    expect(phone.service.isRunning).toBe(false);
  });

  test('stops a service that is still starting', async () => {
    await background.start(NOTIFICATION);

    await stopService();

    expect(phone.service.isRunning).toBe(false);
  });

  test('starts after a start from the background was refused', async () => {
    phone.appState.setState('background');
    await expect(startService()).rejects.toThrow('NotAllowed');
    phone.appState.setState('active');

    await startService();

    expect(phone.service.isRunning).toBe(true);
  });
});
