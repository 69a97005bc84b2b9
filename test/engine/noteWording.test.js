import { replayDrive } from '../../dev/replay/replayDrive';
import { simulateDrive, simulateLaps } from '../../dev/simulator';
import {
  composeCornerNote,
  composeNote,
  createCornerPhrases,
} from '../../src/engine/noteWording';
import { getVocabulary } from '../../src/i18n/vocabulary';
import { corners, getForwardDistance } from '../../src/track';
import { isCriticalCaution } from '../../src/track/cautions';

const english = getVocabulary('en');
const spokenNames = { en: 'Forest', de: 'Forst' };
const crestLeft = {
  direction: 'L',
  severity: 2,
  caution: 'blindCrest',
  spokenNames,
};
const bumpyRight = {
  direction: 'R',
  severity: 3,
  caution: 'bumpy',
  spokenNames,
};

function composePair({ endSec = Infinity, detail = 'full' }) {
  const items = [crestLeft, bumpyRight].map((corner, index) => ({
    phrases: createCornerPhrases(corner, english, detail),
    isLinked: index > 0,
    deadlineSec: Infinity,
  }));
  return composeNote({ items, name: items[0].phrases.name, endSec }).text;
}

function findCorner(id) {
  return corners.find(corner => corner.id === id);
}

function isLinkedToPrevious(corner) {
  return (
    getForwardDistance(
      corners.at(corners.indexOf(corner) - 1).entryDistM,
      corner.entryDistM,
    ) < 150
  );
}

describe('wording', () => {
  test('puts direction and grade first, then the caution, then the name', () => {
    expect(composePair({})).toBe(
      'left 2, blind crest, into right 3, bumpy, Forest',
    );
  });

  test('drops the name first when time is short', () => {
    expect(composePair({ endSec: 3.3 })).toBe(
      'left 2, blind crest, into right 3, bumpy',
    );
  });

  test('drops lesser cautions next, but never a crest', () => {
    expect(composePair({ endSec: 0 })).toBe(
      'left 2, blind crest, into right 3',
    );
  });

  test('has only direction and grade in basic detail', () => {
    expect(composePair({ detail: 'basic' })).toBe('left 2 into right 3');
  });

  test('uses the German vocabulary', () => {
    expect(
      composeCornerNote(
        { ...crestLeft, caution: null },
        getVocabulary('de'),
        'full',
      ),
    ).toBe('links 2, Forst');
  });
});

describe('over a fast lap', () => {
  let calls;

  beforeAll(async () => {
    const { fixes } = simulateDrive({
      seed: 520,
      lapTimeSec: 420,
      startDistM: 18200,
      distanceM: 20700,
    });
    ({ calls } = await replayDrive(fixes, { leadSec: 2 }));
  });

  test('each corner is spoken as in the table, with "into" under 150 m', () => {
    const spoken = calls.flatMap(call =>
      call.text.match(/(into )?(left|right) \d/g),
    );
    const expected = calls
      .flatMap(call => call.cornerIds.map(findCorner))
      .map(
        corner =>
          `${isLinkedToPrevious(corner) ? 'into ' : ''}${english.directions[corner.direction]} ${corner.severity}`,
      );

    expect(spoken).toHaveLength(corners.length);
    expect(spoken).toEqual(expected);
  });

  test('a note holds at most three corners', () => {
    expect(Math.max(...calls.map(call => call.cornerIds.length))).toBe(3);
  });

  test('every jump and crest is spoken', () => {
    const omitted = corners
      .filter(corner => isCriticalCaution(corner.caution))
      .filter(
        corner =>
          !calls
            .find(call => call.cornerIds.includes(corner.id))
            .text.includes(english.cautions[corner.caution]),
      );

    expect(omitted).toEqual([]);
  });

  test('no name is spoken twice', () => {
    const spokenCounts = corners.map(
      corner =>
        calls.filter(call => call.text.endsWith(`, ${corner.spokenNames.en}`))
          .length,
    );

    expect(Math.max(...spokenCounts)).toBe(1);
  });
});

test('a driver who joins within a chain hears only the corners ahead, without "into"', async () => {
  const linkedIndex = corners.findIndex(
    (corner, index) =>
      corner.name === 'Hatzenbach' &&
      isLinkedToPrevious(corner) &&
      isLinkedToPrevious(corners[index + 1]),
  );
  const { fixes } = simulateDrive({
    speedKmh: 40,
    startDistM: corners[linkedIndex].entryDistM + 5,
    distanceM: 400,
  });

  const { calls } = await replayDrive(fixes);

  expect(calls[0].cornerIds[0]).toBe(corners[linkedIndex + 1].id);
  expect(calls[0].text).toMatch(/^(left|right)/);
});

test('nothing is spoken while the voice is off', async () => {
  const { utterances } = await replayDrive(simulateLaps().fixes, {
    voiceOn: false,
  });

  expect(utterances).toEqual([]);
});
