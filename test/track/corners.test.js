import { buildCentreline } from '../../scripts/track/centreline';
import { buildCorners, getGradeForRadius } from '../../scripts/track/corners';
import { readSources } from '../../scripts/track/sources';
import germanCautions from '../../src/i18n/de/cautions.json';
import englishCautions from '../../src/i18n/en/cautions.json';
import {
  corners,
  getForwardDistance,
  getPointAt,
  getSectionAt,
  getSignedDistance,
} from '../../src/track';
import { CAUTION_IDS, isCriticalCaution } from '../../src/track/cautions';

const sources = readSources();

function findCornerOfBend({ direction, apexDistM }) {
  return corners.find(
    corner =>
      corner.direction === direction &&
      getForwardDistance(corner.entryDistM, apexDistM) <=
        getForwardDistance(corner.entryDistM, corner.exitDistM),
  );
}

function listFailingIds(predicate) {
  return corners
    .filter((corner, index) => !predicate(corner, index))
    .map(corner => corner.id);
}

describe('corner table', () => {
  test('has 70 to 90 corners', () => {
    expect(corners.length).toBeGreaterThanOrEqual(70);
    expect(corners.length).toBeLessThanOrEqual(90);
  });

  test('ids are unique', () => {
    expect(new Set(corners.map(corner => corner.id)).size).toBe(corners.length);
  });

  // Own notes and quiz progress are stored under these ids.
  test('ids do not change', () => {
    expect(corners.map(corner => corner.id)).toMatchSnapshot();
  });

  test('entries ascend at least 45 m apart', () => {
    expect(
      listFailingIds(
        (corner, index) =>
          index === 0 ||
          corner.entryDistM - corners[index - 1].entryDistM >= 45,
      ),
    ).toEqual([]);
  });

  test('the apex lies between entry and exit', () => {
    expect(
      listFailingIds(
        ({ entryDistM, apexDistM, exitDistM }) =>
          getSignedDistance(entryDistM, apexDistM) > 0 &&
          getSignedDistance(apexDistM, exitDistM) > 0,
      ),
    ).toEqual([]);
  });

  test('no corner overlaps the one before', () => {
    expect(
      listFailingIds(
        (corner, index) =>
          getSignedDistance(
            corners.at(index - 1).exitDistM,
            corner.entryDistM,
          ) > 0,
      ),
    ).toEqual([]);
  });

  test.each(['entryDistM', 'apexDistM', 'exitDistM'])(
    'the road turns in the called direction at %s',
    field => {
      expect(
        listFailingIds(corner => {
          const beforeDeg = getPointAt(corner[field] - 5).headingDeg;
          const afterDeg = getPointAt(corner[field] + 5).headingDeg;
          const isClockwise = (afterDeg - beforeDeg + 360) % 360 < 180;
          return corner.direction === (isClockwise ? 'R' : 'L');
        }),
      ).toEqual([]);
    },
  );

  test('no search window cuts off the entry of its corner', () => {
    expect(
      listFailingIds(
        (corner, index) =>
          corner.entryDistM - sources.cornerDefinitions[index].fromM > 5,
      ),
    ).toEqual([]);
  });

  test('each corner is named after the section of its apex', () => {
    expect(
      listFailingIds(
        corner => getSectionAt(corner.apexDistM).name === corner.name,
      ),
    ).toEqual([]);
  });

  test('only the corner across the origin starts in another section', () => {
    expect(
      listFailingIds(
        corner => getSectionAt(corner.entryDistM).name === corner.name,
      ),
    ).toEqual(['t13']);
  });

  test('the builder rejects a direction that contradicts the geometry', () => {
    const cornerDefinitions = [
      { ...sources.cornerDefinitions[0], direction: 'R' },
    ];
    const centreline = buildCentreline(sources.survey.centreline);
    expect(() =>
      buildCorners({ ...sources, cornerDefinitions }, centreline),
    ).toThrow('no bend with direction=R');
  });
});

describe('grades', () => {
  test.each([
    ['wehrseifen', 'L', 1],
    ['karussell', 'L', 2],
    ['mini-karussell', 'L', 2],
    ['aremberg', 'R', 3],
    ['antoniusbuche', 'L', 6],
  ])('%s is %s %d', (id, direction, severity) => {
    expect(corners.find(corner => corner.id === id)).toMatchObject({
      direction,
      severity,
    });
  });

  test('every source bend over 10° belongs to a corner', () => {
    const uncalledBends = sources.bends.filter(bend => !findCornerOfBend(bend));
    expect(sources.bends).toHaveLength(97);
    expect(uncalledBends.filter(bend => bend.angleDeg > 10)).toEqual([]);
  });

  test('no grade is faster than a source bend allows', () => {
    const overratedBends = sources.bends.filter(
      bend =>
        findCornerOfBend(bend)?.severity > getGradeForRadius(bend.radiusM),
    );
    expect(overratedBends).toEqual([]);
  });

  // The slowest point of a section can be the exit of the corner before it.
  test.each([
    [66, 2],
    [100, 3],
    [125, 4],
    [145, 5],
  ])(
    'a section measured under %d km/h has grade %d or tighter within 350 m',
    (speedKmh, grade) => {
      const hasCorner = ({ startKm, endKm }) =>
        corners.some(
          ({ severity, apexDistM }) =>
            severity <= grade &&
            apexDistM > startKm * 1000 - 350 &&
            apexDistM < endKm * 1000 + 350,
        );
      // The measured lap starts from the tourist gate in Antoniusbuche.
      const slowSections = sources.sectionFacts.filter(
        ({ name, touristMinKmh }) =>
          name !== 'Antoniusbuche' && touristMinKmh < speedKmh,
      );
      expect(slowSections.filter(section => !hasCorner(section))).toEqual([]);
    },
  );
});

describe('cautions and spoken names', () => {
  const sectionsWithCrest = sources.sectionFacts.filter(({ hazards }) =>
    /jump|crest/.test(hazards),
  );

  test.each(sectionsWithCrest)(
    '$name warns of its jump or crest',
    ({ name }) => {
      const cautions = corners
        .filter(corner => corner.name === name)
        .map(corner => corner.caution);
      expect(cautions.some(isCriticalCaution)).toBe(true);
    },
  );

  describe.each([
    ['en', englishCautions, /jump|crest/],
    ['de', germanCautions, /Sprung|Kuppe/],
  ])('%s', (language, texts, criticalPattern) => {
    const CALL_PATTERN = /\d|\b(left|right|into|links|rechts|in)\b/i;

    test('every caution has a text', () => {
      expect(Object.keys(texts)).toEqual(CAUTION_IDS);
    });

    test('exactly the critical cautions name a jump or crest', () => {
      expect(CAUTION_IDS.filter(id => criticalPattern.test(texts[id]))).toEqual(
        CAUTION_IDS.filter(isCriticalCaution),
      );
    });

    const phrases = [
      ...Object.values(texts),
      ...corners.map(corner => corner.spokenNames[language]),
    ];

    test('no phrase contains a word of a call', () => {
      expect(phrases.filter(phrase => CALL_PATTERN.test(phrase))).toEqual([]);
    });

    test('no phrase is longer than two words', () => {
      expect(phrases.filter(phrase => phrase.split(' ').length > 2)).toEqual(
        [],
      );
    });
  });
});
