import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { colors } from '../../src/constants/theme';
import { QUIZ_PROGRESS_KEY } from '../../src/storage/learnSchema';
import { encodeVersioned } from '../../src/storage/versionedValue';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openLearnCard(name, options) {
  const app = await renderApp(options);
  await openTab('Track info');
  await pressButton(name);
  return app;
}

async function openCorner(query, rowName) {
  const app = await openLearnCard(/^Corners/);
  fireEvent.changeText(screen.getByLabelText('Search corners'), query);
  await pressButton(rowName);
  return app;
}

test('a search without a match offers all corners', async () => {
  await openLearnCard(/^Corners/);
  fireEvent.changeText(screen.getByLabelText('Search corners'), 'Eau Rouge');

  await pressButton('Show all corners');

  expect(screen.getByText('Sabine-Schmitz-Kurve')).toBeOnTheScreen();
});

test('the corner after the last one is the first', async () => {
  await openCorner('T13', /^Right 1/);

  await pressButton('Next corner');

  expect(screen.getByText(/^Corner 1 of 84/)).toBeOnTheScreen();
});

test('the editor warns before a jump is removed', async () => {
  await openCorner('sprunghugel', /^Left 5/);
  await pressButton('Change note');

  fireEvent.press(screen.getByRole('radio', { name: 'no caution' }));

  expect(
    screen.getByText(/no longer hear the warning “jump”/),
  ).toBeOnTheScreen();
});

test('the guide disables its voice during a session', async () => {
  const { runtime } = await openCorner('aremberg', /^Right 3/);

  await act(() => runtime.sessions.startSession());

  expect(screen.getByRole('button', { name: 'Hear the note' })).toBeDisabled();
});

test('going back ends a rehearsal', async () => {
  const { services, advanceClock } = await openLearnCard(/^Rehearse/);
  await pressButton('Play');

  await pressButton('Back');
  await advanceClock(30000);

  expect(services.speech.spokenTexts).toEqual(['Rehearsal']);
});

test('the quiz outline colours a known and a missed corner', async () => {
  const storedProgress = encodeVersioned({
    aremberg: { streak: 3, correctCount: 3, answeredAtMs: 0 },
    bergwerk: { streak: 0, correctCount: 0, answeredAtMs: 0 },
  });
  const keyValueStore = createMemoryStore(
    new Map([[QUIZ_PROGRESS_KEY, storedProgress]]),
  );

  await openLearnCard(/^Quiz/, { services: { keyValueStore } });

  const { trace } = screen.getByTestId('circuit-map').props;
  expect([...new Set(trace.map(point => point.color))]).toEqual([
    colors.textFaded,
    colors.green,
    colors.amber,
  ]);
});
