import { isCriticalCaution } from '../track/cautions';

const SECONDS_PER_WORD = 0.4;
// A long German name takes longer than an ordinary word.
const SECONDS_PER_CHARACTER = 0.06;

export function estimateSpeechSec(text) {
  return text
    .split(' ')
    .reduce(
      (totalSec, word) =>
        totalSec +
        Math.max(SECONDS_PER_WORD, word.length * SECONDS_PER_CHARACTER),
      0,
    );
}

/**
 * Returns the phrases of one corner, each `{ text, durationSec }`: `call`
 * ("left 2"), `linkedCall` ("into left 2") and, in full detail, `caution` and
 * `name`. `vocabulary` is `{ language, directions, into, cautions }`.
 */
export function createCornerPhrases(corner, vocabulary, detail) {
  const createPhrase = text => ({ text, durationSec: estimateSpeechSec(text) });
  const callText = `${vocabulary.directions[corner.direction]} ${corner.severity}`;
  const isFullDetail = detail === 'full';
  return {
    call: createPhrase(callText),
    linkedCall: createPhrase(`${vocabulary.into} ${callText}`),
    caution:
      isFullDetail && corner.caution
        ? createPhrase(vocabulary.cautions[corner.caution])
        : null,
    isCautionCritical: isCriticalCaution(corner.caution),
    name: isFullDetail
      ? createPhrase(corner.spokenNames[vocabulary.language])
      : null,
  };
}

function getCallPhrase({ phrases, isLinked }) {
  return isLinked ? phrases.linkedCall : phrases.call;
}

/**
 * Returns, for each of `items` and for the end, the seconds that may be
 * inserted before it. An item is `{ phrases, isLinked, deadlineSec }`: its
 * direction and grade must be out by `deadlineSec`, and all by `endSec`.
 */
export function getSpareSeconds(items, endSec) {
  let elapsedSec = 0;
  const spareSeconds = items.map(item => {
    const { caution, isCautionCritical } = item.phrases;
    const callEndSec = elapsedSec + getCallPhrase(item).durationSec;
    elapsedSec =
      callEndSec + (caution && isCautionCritical ? caution.durationSec : 0);
    return item.deadlineSec - callEndSec;
  });
  spareSeconds.push(endSec - elapsedSec);
  for (let index = items.length - 1; index >= 0; index--) {
    spareSeconds[index] = Math.min(
      spareSeconds[index],
      spareSeconds[index + 1],
    );
  }
  return spareSeconds;
}

/**
 * Words `items` as "left 2, blind crest, into right 2, Adenauer Forst". Lesser
 * cautions, and after them `name`, are included only if they fit the time.
 */
export function composeNote({ items, name, endSec }) {
  const spareSeconds = getSpareSeconds(items, endSec);
  let insertedSec = 0;
  let isCautionDropped = false;
  const parts = items.map((item, index) => {
    const { caution, isCautionCritical } = item.phrases;
    const callText = getCallPhrase(item).text;
    if (caution && !isCautionCritical) {
      if (insertedSec + caution.durationSec > spareSeconds[index + 1]) {
        isCautionDropped = true;
        return callText;
      }
      insertedSec += caution.durationSec;
    }
    return caution ? `${callText}, ${caution.text},` : callText;
  });
  const text = parts.join(' ').replace(/,$/, '');
  const hasName =
    Boolean(name) &&
    !isCautionDropped &&
    insertedSec + name.durationSec <= spareSeconds[items.length];
  return { text: hasName ? `${text}, ${name.text}` : text, hasName };
}

/** Returns the note of `corner` on its own, with unlimited time. */
export function composeCornerNote(corner, vocabulary, detail) {
  const phrases = createCornerPhrases(corner, vocabulary, detail);
  const items = [{ phrases, isLinked: false, deadlineSec: Infinity }];
  return composeNote({ items, name: phrases.name, endSec: Infinity }).text;
}
