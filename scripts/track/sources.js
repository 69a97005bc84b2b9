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

export function readSources() {
  return {
    survey: JSON.parse(readText('centreline.json')),
    timingLines: JSON.parse(readText('timing-lines.json')),
    surroundings: JSON.parse(readText('surroundings.geojson')),
    places: JSON.parse(readText('places.json')),
    sectionFacts: readCsv('sections.csv'),
    sectionNames: readCsv('section-names.csv'),
    cornerDefinitions: readCsv('corners.csv'),
  };
}
