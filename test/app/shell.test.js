import { act, screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

test('uses the first supported device language', async () => {
  await renderApp({
    services: {
      locale: { getLanguageTags: () => ['fr-FR', 'de-AT', 'en-US'] },
    },
  });

  expect(screen.getByLabelText(/^Verlauf, tab/)).toBeOnTheScreen();
});

test('selects a tab when it is pressed', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByLabelText(/^Settings, tab/)).toBeSelected();
});

test('keeps a setting across a relaunch', async () => {
  const { runtime, services, killApp } = await renderApp();
  await act(() => runtime.settings.update({ leadSec: 6 }));
  killApp();

  const relaunched = await renderApp({
    services: { keyValueStore: services.keyValueStore },
  });

  expect(relaunched.runtime.drive.getOptions().leadSec).toBe(6);
});
