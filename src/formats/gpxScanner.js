import { SLICE_LENGTH } from './limits';
import { detectNewline } from './text';
import { TransferError } from './transferError';

const SKIPPED_SECTION_TERMINATORS = { '<!--': '-->', '<![CDATA[': ']]>' };

/** Returns a function from an offset in `text` to its line; offsets must ascend. */
function createLineCounter(text) {
  const newline = detectNewline(text);
  let lineNumber = 1;
  let newlineIndex = text.indexOf(newline);
  return function getLineNumber(offset) {
    while (newlineIndex >= 0 && newlineIndex < offset) {
      lineNumber += 1;
      newlineIndex = text.indexOf(newline, newlineIndex + 1);
    }
    return lineNumber;
  };
}

/**
 * Yields `{ xml, offset, lineNumber }` for each complete <trkpt> of `text`.
 * The XML parser has no streaming mode, so it is given these in batches.
 */
export function* scanTrackPoints(text) {
  const tokenPattern = /<!--|<!\[CDATA\[|<\/?(?:\w+:)?trkpt\b[^<>]*>/gi;
  const getLineNumber = createLineCounter(text);
  let openOffset = null;
  let match;

  while ((match = tokenPattern.exec(text)) !== null) {
    const [token] = match;
    if (token.startsWith('<!')) {
      const terminator = SKIPPED_SECTION_TERMINATORS[token.toUpperCase()];
      const endIndex = text.indexOf(terminator, tokenPattern.lastIndex);
      if (endIndex < 0) {
        throw new TransferError('invalidXml', {
          lineNumber: getLineNumber(match.index),
        });
      }
      tokenPattern.lastIndex = endIndex;
      continue;
    }
    const isEndTag = token.startsWith('</');
    const isEndTagExpected = openOffset !== null;
    const offset = openOffset ?? match.index;
    const lineNumber = getLineNumber(offset);
    const isOversized = tokenPattern.lastIndex - offset > SLICE_LENGTH;
    if (isEndTag !== isEndTagExpected || isOversized) {
      throw new TransferError('invalidXml', { lineNumber });
    }
    if (isEndTag || token.endsWith('/>')) {
      openOffset = null;
      yield {
        xml: text.slice(offset, tokenPattern.lastIndex),
        offset,
        lineNumber,
      };
    } else {
      openOffset = offset;
    }
  }
}
