import { XMLBuilder } from 'fast-xml-parser';
import { KMH_PER_MPS } from '../utils/units';
import { formatNumber } from './numbers';

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
  'xmlns:beifahrer="urn:beifahrer:gpx:1"',
].join(' ');

function formatNumberElement(tag, value) {
  return value === null ? '' : `<${tag}>${formatNumber(value, 3)}</${tag}>`;
}

function formatHeader({ name, startTimeMs }) {
  const nameElement = new XMLBuilder().build({ name });
  const time = new Date(startTimeMs).toISOString();
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Beifahrer" ${NAMESPACES}>`,
    `<metadata>${nameElement}<time>${time}</time></metadata>`,
    `<trk>${nameElement}<trkseg>`,
    '',
  ].join('\n');
}

function formatFix({ t, lat, lon, speedKmh, accuracyM, headingDeg }) {
  const speedMps = speedKmh === null ? null : speedKmh / KMH_PER_MPS;
  return [
    `<trkpt lat="${lat.toFixed(8)}" lon="${lon.toFixed(8)}">`,
    `<time>${new Date(t).toISOString()}</time>`,
    '<extensions><gpxtpx:TrackPointExtension>',
    formatNumberElement('gpxtpx:speed', speedMps),
    formatNumberElement('gpxtpx:course', headingDeg),
    '</gpxtpx:TrackPointExtension>',
    formatNumberElement('beifahrer:accuracy', accuracyM),
    '</extensions></trkpt>\n',
  ].join('');
}

export const gpxWriter = {
  mimeType: 'application/gpx+xml',
  formatHeader,
  formatFix,
  footer: '</trkseg></trk>\n</gpx>\n',
};
