import { getCyclic, sumValues, wrapValue } from './loopMath';

// Largest radius of grades 1 to 5; a wider corner is grade 6.
const GRADE_BORDERS_M = [28, 45, 70, 110, 180];
// A corner spans the points tighter than ENTRY_RADIUS_M or, for a gentle bend,
// those above ENTRY_PEAK_FRACTION of its peak curvature.
const ENTRY_RADIUS_M = 250;
const ENTRY_PEAK_FRACTION = 0.4;
const APEX_PEAK_FRACTION = 0.45;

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
      curvature: Math.max(0, sign * getCyclic(curvature, index)),
    });
  }
  return samples;
}

// The peak of a constant-radius bend falls anywhere along it, so the apex is
// the curvature-weighted centre of the tight run around the peak.
function findApexDistance(samples, peak) {
  const isTight = index =>
    samples[index]?.curvature >= APEX_PEAK_FRACTION * peak;
  let firstIndex = samples.findIndex(sample => sample.curvature === peak);
  let lastIndex = firstIndex;
  while (isTight(firstIndex - 1)) {
    firstIndex--;
  }
  while (isTight(lastIndex + 1)) {
    lastIndex++;
  }
  const run = samples.slice(firstIndex, lastIndex + 1);
  return (
    sumValues(run.map(sample => sample.distM * sample.curvature)) /
    sumValues(run.map(sample => sample.curvature))
  );
}

function measureCorner(definition, bends, centreline) {
  const { id, direction, fromM, toM } = definition;
  const wrapDistance = distM => wrapValue(distM, centreline.lengthM);
  const samples = sampleWindow(definition, centreline);
  const curvatures = samples.map(sample => sample.curvature);
  const peak = Math.max(...curvatures);
  const threshold = Math.min(ENTRY_PEAK_FRACTION * peak, 1 / ENTRY_RADIUS_M);
  const span = samples.filter(sample => sample.curvature >= threshold);
  const angleRad = sumValues(curvatures) * centreline.stepM;

  const sourceBends = bends.filter(
    bend =>
      bend.direction === direction &&
      wrapDistance(bend.apexDistM - fromM) < wrapDistance(toM - fromM),
  );
  if (sourceBends.length === 0) {
    throw new Error(
      `Corner ${id}: sections.csv has no bend with direction=${direction} between fromM=${fromM} and toM=${toM}`,
    );
  }
  return {
    entryDistM: Math.round(wrapDistance(span[0].distM)),
    apexDistM: Math.round(wrapDistance(findApexDistance(samples, peak))),
    exitDistM: Math.round(wrapDistance(span.at(-1).distM)),
    radiusM: Math.min(
      Math.round(1 / peak),
      ...sourceBends.map(bend => bend.radiusM),
    ),
    angleDeg: Math.round((angleRad * 180) / Math.PI),
  };
}

/** Measures each row of corners.csv, which is in driving order. */
export function buildCorners(
  { cornerDefinitions, sectionNames, bends },
  centreline,
) {
  return cornerDefinitions.map((definition, index) => {
    const names = sectionNames.find(row => row.name === definition.section);
    if (!names) {
      throw new Error(
        `Corner ${definition.id}: section="${definition.section}" is not in section-names.csv`,
      );
    }
    const measurements = measureCorner(definition, bends, centreline);
    return {
      id: definition.id,
      name: names.name,
      spokenNames: { en: names.spokenEn, de: names.spokenDe },
      seq: index + 1,
      direction: definition.direction,
      severity: definition.severity ?? getGradeForRadius(measurements.radiusM),
      ...measurements,
      caution: definition.caution,
    };
  });
}
