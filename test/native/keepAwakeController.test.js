import { getAppRuntime } from '../../src/controllers/appRuntime';
import { createTestServices } from '../support/testServices';

let runtime, keepAwake, background;

beforeEach(async () => {
  runtime = getAppRuntime(createTestServices());
  ({ keepAwake, background } = runtime.services);
  await runtime.loaded;
});

test('holds the screen on by default', () => {
  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

test('releases the screen when the setting is turned off', async () => {
  await runtime.settings.update({ keepAwake: false });

  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});

test('reapplies the setting on return to the foreground', () => {
  background.setForeground(false);
  keepAwake.setEnabled.mockClear();

  background.setForeground(true);

  expect(keepAwake.setEnabled).toHaveBeenCalledWith(true);
});
