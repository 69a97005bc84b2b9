import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { fonts } from '../../src/constants/theme';

const PNG_ALPHA_COLOR_TYPES = [4, 6];

export const FONT_FILE_NAMES = Object.values(fonts)
  .map(family => `${family}.ttf`)
  .sort();

export function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

/** Throws on malformed XML. Attributes become keys without their namespace. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(filePath), true);
}

export function readPngHeader(filePath) {
  const bytes = fs.readFileSync(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: PNG_ALPHA_COLOR_TYPES.includes(bytes[25]),
  };
}
