import { getCyclic, roundTo, sumValues, wrapValue } from './loopMath';

// Upper radius of grades 1 to 5; a wider corner is grade 6.
const GRADE_BORDERS_M = [28, 45, 70, 110, 180];
// A corner spans the points whose curvature exceeds this share of its peak,
// or that of this radius, whichever is less.
const ENTRY_PEAK_FRACTION = 0.4;
const ENTRY_RADIUS_M = 250;

export function getGradeForRadius(radiusM) {
  return 1 + GRADE_BORDERS_M.filter(borderM => radiusM > borderM).length;
}

// Curvature is positive in the corner's direction; distM is not wrapped.
function sampleWindow({ direction, fromM, toM }, centreline) {
  const { curvature, lengthM, stepM } = centreline;
  const sign = direction === 'L' ? 1 : -1;
  const endM = fromM + wrapValue(toM - fromM, lengthM);
  const samples = [];
  for (let index = Math.ceil(fromM / stepM); index * stepM <= endM; index++) {
    samples.push({
      distM: index * stepM,
      curvature: sign * getCyclic(curvature, index),
    });
  }
  return samples.filter(sample => sample.curvature > 0);
}

function measureCorner(definition, centreline) {
  const samples = sampleWindow(definition, centreline);
  if (samples.length === 0) {
    throw new Error(
      `Corner ${definition.id}: no curvature in direction ${definition.direction} between fromM and toM`,
    );
  }
  const curvatures = samples.map(sample => sample.curvature);
  const peak = Math.max(...curvatures);
  const threshold = Math.min(ENTRY_PEAK_FRACTION * peak, 1 / ENTRY_RADIUS_M);
  const bend = samples.filter(sample => sample.curvature >= threshold);
  const getDistM = sample =>
    roundTo(wrapValue(sample.distM, centreline.lengthM), 0);
  const angleRad = sumValues(curvatures) * centreline.stepM;
  return {
    entryDistM: getDistM(bend[0]),
    apexDistM: getDistM(samples[curvatures.indexOf(peak)]),
    exitDistM: getDistM(bend.at(-1)),
    radiusM: Math.round(1 / peak),
    angleDeg: Math.round((angleRad * 180) / Math.PI),
  };
}

/** Measures each row of corners.csv on the centreline. */
export function buildCorners(definitions, sectionNames, centreline) {
  return definitions
    .map(definition => {
      const names = sectionNames.find(row => row.name === definition.section);
      if (!names) {
        throw new Error(
          `Corner ${definition.id}: unknown section "${definition.section}"`,
        );
      }
      const measurements = measureCorner(definition, centreline);
      return {
        id: definition.id,
        name: names.name,
        spokenNames: { en: names.spokenEn, de: names.spokenDe },
        direction: definition.direction,
        severity:
          definition.severity ?? getGradeForRadius(measurements.radiusM),
        ...measurements,
        caution: definition.caution,
      };
    })
    .sort((first, second) => first.entryDistM - second.entryDistM)
    .map((corner, index) => ({ seq: index + 1, ...corner }));
}
