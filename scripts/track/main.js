import fs from 'fs';
import path from 'path';
import { buildTrack } from './buildTrack';
import { readSources } from './sources';

const OUTPUT_DIRECTORY = 'src/track/generated';
// Tables are indented so that a change shows as a readable diff.
const INDENTED_FILES = ['circuit', 'corners'];

const files = buildTrack(readSources());
for (const [name, content] of Object.entries(files)) {
  const indent = INDENTED_FILES.includes(name) ? 2 : 0;
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.json`),
    `${JSON.stringify(content, null, indent)}\n`,
  );
}
console.log(
  `Wrote ${OUTPUT_DIRECTORY}: ${files.circuit.lengthM} m, ${files.corners.length} corners`,
);
