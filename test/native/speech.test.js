import { installFakePhone, PLATFORMS } from './fakes/fakePhone';
import {
  createTimedSpeech,
  WORD_DURATION_MS,
} from '../../dev/standIns/timedSpeech';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { createSpeechService } from '../../src/services/speech/speechService';

const ENGLISH = { language: 'en', volumeBoost: false };
const GERMAN = { language: 'de', volumeBoost: false };

function setUpAdapter(platform) {
  const { clock, tts, advance } = installFakePhone(platform);
  const speech = createSpeechService({ clock });
  return {
    speech,
    clock,
    tts,
    advance,
    listUtterances: tts.listAudibleUtterances,
  };
}

function setUpStandIn() {
  const clock = createVirtualClock();
  const speech = createTimedSpeech(clock);
  return {
    speech,
    clock,
    advance: clock.advance,
    listUtterances: () => speech.utterances,
  };
}

/** Returns an object whose `state` follows that of `promise`. */
function trackPromise(promise) {
  const result = { state: 'pending' };
  promise.then(
    () => Object.assign(result, { state: 'resolved' }),
    error => Object.assign(result, { state: 'rejected', error }),
  );
  return result;
}

describe.each([
  ['iOS adapter', () => setUpAdapter('ios')],
  ['Android adapter', () => setUpAdapter('android')],
  ['stand-in', setUpStandIn],
])('speech contract: %s', (name, setUp) => {
  let speech, clock, advance, listUtterances;

  beforeEach(async () => {
    ({ speech, clock, advance, listUtterances } = setUp());
    speech.prepare('en');
    await advance(100);
  });

  test('resolves when the utterance finishes', async () => {
    const result = trackPromise(speech.speak('left 3', ENGLISH));

    await advance(2 * WORD_DURATION_MS - 1);
    expect(result.state).toBe('pending');
    await advance(1);
    expect(result.state).toBe('resolved');
  });

  test('resolves when stopped', async () => {
    const result = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(100);

    speech.stop();
    await advance(0);

    expect(result.state).toBe('resolved');
  });

  test('interrupts the current utterance instead of queuing', async () => {
    speech.speak('left 3', ENGLISH);
    await advance(100);
    const startedAt = clock.getEpochMs();

    speech.speak('right 2', ENGLISH);
    await advance(100);

    expect(listUtterances()[1]).toMatchObject({ text: 'right 2', startedAt });
  });

  test('resolves only the first of two equal overlapping utterances', async () => {
    const first = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(100);

    const second = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(100);

    expect([first.state, second.state]).toEqual(['resolved', 'pending']);
  });

  test.each([0, 500, 5000])(
    'starts a note on time %d ms after wakeOutput, with timers stopped',
    async delayMs => {
      clock.setTimersEnabled(false);
      speech.wakeOutput(2500);
      await advance(delayMs);
      const startedAt = clock.getEpochMs();

      speech.speak('left 3', ENGLISH);
      await advance(100);

      expect(listUtterances()).toMatchObject([{ text: 'left 3', startedAt }]);
    },
  );

  test('does not interrupt a note with wakeOutput', async () => {
    const result = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(100);

    speech.wakeOutput(2000);
    await advance(100);

    expect(result.state).toBe('pending');
  });
});

describe.each(PLATFORMS)('speech adapter on %s', platform => {
  test('ducks other audio', async () => {
    const { speech, tts, advance } = setUpAdapter(platform);

    speech.speak('left 3', ENGLISH);
    await advance(100);

    expect(tts.utterances[0].isDucking).toBe(true);
  });

  test('uses the language of the latest call', async () => {
    const { speech, tts, advance } = setUpAdapter(platform);
    speech.prepare('en');

    speech.speak('links 3', GERMAN);
    await advance(100);

    expect(tts.utterances[0].languageTag).toBe('de-DE');
  });

  test.each([
    [false, 0.75],
    [true, 1],
  ])(
    'with volumeBoost %s, speaks at volume %d',
    async (volumeBoost, volume) => {
      const { speech, tts, advance } = setUpAdapter(platform);

      speech.speak('left 3', { language: 'en', volumeBoost });
      await advance(100);

      expect(tts.utterances[0].volume).toBe(volume);
    },
  );

  test('stops the engine synchronously', async () => {
    const { speech, tts, advance } = setUpAdapter(platform);
    speech.speak('left 3', ENGLISH);
    await advance(100);

    speech.stop();

    expect(tts.isSpeaking()).toBe(false);
  });

  test('never starts a note that was stopped during setup', async () => {
    const { speech, tts, advance } = setUpAdapter(platform);

    speech.speak('left 3', ENGLISH);
    speech.stop();
    await advance(1000);

    expect(tts.utterances).toEqual([]);
  });

  test('resolves by timeout when the finish event is lost', async () => {
    const { speech, tts, advance } = setUpAdapter(platform);
    tts.isFinishEventLost = true;

    const result = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(5000);

    expect(result.state).toBe('resolved');
  });

  test('holds the output open for the duration, then releases it without a timer', async () => {
    const { speech, clock, tts, advance } = setUpAdapter(platform);
    speech.prepare('en');
    await advance(100);
    clock.setTimersEnabled(false);

    speech.wakeOutput(2000);

    await advance(2000);
    expect(tts.isSpeaking()).toBe(true);
    await advance(1000);
    expect(tts.isSpeaking()).toBe(false);
  });
});

test('speaks over the silent switch on iOS', async () => {
  const { speech, tts, advance } = setUpAdapter('ios');

  speech.speak('left 3', ENGLISH);
  await advance(100);

  expect(tts.utterances[0].silentSwitch).toBe('ignore');
});

describe('speech adapter on Android only', () => {
  let speech, tts, advance;

  beforeEach(() => {
    ({ speech, tts, advance } = setUpAdapter('android'));
  });

  test('selects the best installed offline voice of the language', async () => {
    tts.voices = [
      { id: 'english', language: 'en-GB', quality: 500 },
      {
        id: 'network',
        language: 'de-DE',
        quality: 500,
        networkConnectionRequired: true,
      },
      { id: 'missing', language: 'de-DE', quality: 500, notInstalled: true },
      { id: 'basic', language: 'de-DE', quality: 200 },
      { id: 'offline', language: 'de-DE', quality: 400 },
    ];

    speech.speak('links 3', GERMAN);
    await advance(100);

    expect(tts.utterances[0].voiceId).toBe('offline');
  });

  test('speaks when the language data is missing', async () => {
    tts.languageTags = [];

    speech.speak('links 3', GERMAN);
    await advance(100);

    expect(tts.utterances).toMatchObject([{ text: 'links 3' }]);
  });

  test('speaks only the refused note without ducking', async () => {
    tts.isAudioFocusRefused = true;
    speech.speak('left 3', ENGLISH);
    await advance(1000);

    tts.isAudioFocusRefused = false;
    speech.speak('right 2', ENGLISH);
    await advance(1000);

    expect(tts.utterances).toMatchObject([
      { text: 'left 3', isDucking: false },
      { text: 'right 2', isDucking: true },
    ]);
  });

  test('rejects without a speech engine', async () => {
    tts.hasEngine = false;

    await expect(speech.speak('left 3', ENGLISH)).rejects.toMatchObject({
      code: 'no_engine',
    });
  });

  test('rejects when synthesis fails', async () => {
    const result = trackPromise(speech.speak('left 3', ENGLISH));
    await advance(100);

    tts.failUtterance();
    await advance(0);

    expect(result.state).toBe('rejected');
  });

  test('drops a note that a slow engine start has made stale', async () => {
    tts.readyAtMs = 4000;
    trackPromise(speech.speak('left 3', ENGLISH));
    await advance(5000);

    speech.speak('right 2', ENGLISH);
    await advance(100);

    expect(tts.utterances).toMatchObject([{ text: 'right 2' }]);
  });
});
