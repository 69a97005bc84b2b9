import { MAX_HEADER_LENGTH, SLICE_LENGTH } from './limits';

// XML 1.0 forbids most of these, and a line break would end a VBO entry.
// eslint-disable-next-line no-control-regex
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f\ufffe\uffff]+/g;

export function toSingleLine(text) {
  return text.replace(WHITESPACE_AND_CONTROLS, ' ').trim();
}

/** Returns the line terminator of `text`. The CR of a CRLF counts as padding. */
export function detectNewline(text) {
  return text.slice(0, MAX_HEADER_LENGTH).includes('\n') ? '\n' : '\r';
}

/** Returns about `SLICE_LENGTH` characters from `offset`, in whole lines. */
export function getLineSlice(text, offset, newline) {
  const newlineIndex = text.indexOf(newline, offset + SLICE_LENGTH);
  return text.slice(offset, newlineIndex < 0 ? text.length : newlineIndex + 1);
}
