import fs from 'fs';
import path from 'path';
import Papa from 'papaparse';

const SOURCE_DIRECTORY = 'data/track';

function readText(fileName) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

function readCsv(fileName) {
  const { data, errors } = Papa.parse(readText(fileName), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(`${fileName}, row ${errors[0].row}: ${errors[0].message}`);
  }
  return data;
}

// Parses "L134deg/r22@7517": direction, angle, radius and apex distance.
function parseBends({ bendsInGeometry }) {
  const matches = (bendsInGeometry ?? '').matchAll(
    /([LR])(\d+)deg\/r(\d+)@(\d+)/g,
  );
  return Array.from(matches, ([, direction, angleDeg, radiusM, apexDistM]) => ({
    direction,
    angleDeg: Number(angleDeg),
    radiusM: Number(radiusM),
    apexDistM: Number(apexDistM),
  }));
}

export function readSources() {
  const sectionFacts = readCsv('sections.csv');
  return {
    survey: JSON.parse(readText('centreline.json')),
    timingLines: JSON.parse(readText('timing-lines.json')),
    surroundings: JSON.parse(readText('surroundings.geojson')),
    places: JSON.parse(readText('places.json')),
    sectionFacts,
    bends: sectionFacts.flatMap(parseBends),
    sectionNames: readCsv('section-names.csv'),
    cornerDefinitions: readCsv('corners.csv'),
  };
}
