import { XMLParser } from 'fast-xml-parser';
import { scanTrackPoints } from './gpxScanner';
import { MAX_HEADER_LENGTH } from './limits';
import { convertUnlabelledSpeeds, KMH_PER_SPEED_UNIT } from './motion';
import { readLatitude, readLongitude, readMeasurement } from './numbers';
import { readTime } from './times';
import { TransferError } from './transferError';

const POINTS_PER_SLICE = 50;

const PARSER_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  transformTagName: name => name.toLowerCase(),
};
const headerParser = new XMLParser({
  ...PARSER_OPTIONS,
  // This option also enables numeric character references.
  htmlEntities: true,
});
const pointParser = new XMLParser({
  ...PARSER_OPTIONS,
  preserveOrder: true,
  processEntities: false,
  jPath: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: name => name.toLowerCase(),
});

function findSessionName(headerXml) {
  try {
    const { gpx } = headerParser.parse(headerXml);
    return [gpx?.metadata?.name, gpx?.name, gpx?.trk?.name].find(
      name => typeof name === 'string' && name !== '',
    );
  } catch {
    // The name is optional, and the points may well be intact.
    return undefined;
  }
}

/** Collects the text of all descendants: loggers nest `speed` at any depth. */
function collectTextByTag(nodes, parentTag, textByTag = new Map()) {
  for (const node of nodes) {
    const tag = Object.keys(node).find(key => key !== ':@');
    if (Array.isArray(node[tag])) {
      collectTextByTag(node[tag], tag, textByTag);
    } else if (!textByTag.has(parentTag)) {
      textByTag.set(parentTag, node[tag]);
    }
  }
  return textByTag;
}

function readFix(node, lineNumber) {
  const textByTag = collectTextByTag(node.trkpt, 'trkpt');
  const lat = readLatitude(node[':@']?.lat, lineNumber);
  const lon = readLongitude(node[':@']?.lon, lineNumber);
  if (lat === null || lon === null) {
    throw new TransferError('invalidXml', { lineNumber });
  }
  return {
    t: readTime(textByTag.get('time'), lineNumber),
    lat,
    lon,
    speedKmh: readMeasurement(textByTag.get('speed'), lineNumber),
    accuracyM: readMeasurement(textByTag.get('accuracy'), lineNumber),
    headingDeg: readMeasurement(textByTag.get('course'), lineNumber),
  };
}

/** Returns one node for each of `points`, or null if their XML is malformed. */
function parsePoints(points) {
  try {
    const nodes = pointParser.parse(points.map(point => point.xml).join(''));
    const isComplete =
      nodes.length === points.length && nodes.every(node => node.trkpt);
    return isComplete ? nodes : null;
  } catch {
    return null;
  }
}

function readFixes(points) {
  const nodes = parsePoints(points);
  if (nodes) {
    return nodes.map((node, index) => readFix(node, points[index].lineNumber));
  }
  if (points.length === 1) {
    throw new TransferError('invalidXml', { lineNumber: points[0].lineNumber });
  }
  // Parsing the points singly finds the line of the malformed one.
  return points.flatMap(point => readFixes([point]));
}

/** Reads all tracks and segments of a GPX. Yields its progress, from 0 to 1. */
export function* readGpx(text) {
  const fixes = [];
  let headerLength;
  let points = [];
  for (const point of scanTrackPoints(text)) {
    headerLength ??= Math.min(point.offset, MAX_HEADER_LENGTH);
    points.push(point);
    if (points.length === POINTS_PER_SLICE) {
      fixes.push(...readFixes(points));
      points = [];
      yield point.offset / text.length;
    }
  }
  fixes.push(...readFixes(points));
  // The schemas prescribe m/s, but a bare <speed> belongs to none of them.
  convertUnlabelledSpeeds(fixes, KMH_PER_SPEED_UNIT.mps);
  return { name: findSessionName(text.slice(0, headerLength ?? 0)), fixes };
}
