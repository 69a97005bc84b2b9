import { lightFormat } from 'date-fns/lightFormat';

// All but digits and the letters of Latin, other alphabetic and CJK scripts.
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g;
// At three bytes a character, the file name stays below 255 bytes.
const MAX_TITLE_LENGTH = 75;

/** The date comes first, so `title` cannot form a formula or a reserved name. */
export function createFileName(timeMs, title, extension) {
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
  const baseName = `${lightFormat(timeMs, 'yyyy-MM-dd')} ${safeTitle}`;
  return `${baseName.trim()}.${extension}`;
}

export function removeExtension(fileName) {
  return fileName.replace(/\.[a-z]{2,4}$/i, '');
}
