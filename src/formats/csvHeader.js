import Papa from 'papaparse';
import { findColumns, isColumnPresent, normalizeHeading } from './columns';
import { MAX_HEADER_LENGTH } from './limits';
import { detectNewline } from './text';
import { TransferError } from './transferError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINE_COUNT = 200;
// In order of preference.
const NAME_KEYS = ['sessiontitle', 'trackname', 'track'];

function parseLine(line, delimiter) {
  return Papa.parse(`${line}\n`, { delimiter, newline: '\n' }).data[0] ?? [];
}

function findSessionName(preambleLines, delimiter) {
  const valueByKey = new Map(
    preambleLines
      .map(line => parseLine(line, delimiter))
      .map(([key = '', value = '']) => [normalizeHeading(key), value.trim()]),
  );
  return NAME_KEYS.map(key => valueByKey.get(key)).find(Boolean);
}

function findHeaderDelimiter(line) {
  return DELIMITERS.find(delimiter => {
    const { lat, lon } = findColumns({ headings: parseLine(line, delimiter) });
    return isColumnPresent(lat) && isColumnPresent(lon);
  });
}

/**
 * Finds the first line of `text` that names a latitude and a longitude column.
 * `offset` and `lineNumber` in the result are those of the line after it.
 */
export function readCsvHeader(text) {
  const newline = detectNewline(text);
  const lines = text
    .slice(0, MAX_HEADER_LENGTH)
    .split(newline, MAX_PREAMBLE_LINE_COUNT);
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    offset += line.length + newline.length;
    const delimiter = findHeaderDelimiter(line);
    if (delimiter) {
      return {
        name: findSessionName(lines.slice(0, index), delimiter),
        headings: parseLine(line, delimiter),
        delimiter,
        newline,
        offset,
        lineNumber: index + 2,
      };
    }
  }
  throw new TransferError('unknownFormat');
}
