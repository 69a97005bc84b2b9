// Printable ASCII without the backslash and the quote: one byte each in JSON.
const ALPHABET = Array.from({ length: 92 }, (_, index) =>
  String.fromCharCode(35 + index),
).filter(character => character !== '\\');

// The first 64 characters end a number; the other 27 continue it.
const FINAL_BASE = 64;
const CONTINUATION_BASE = ALPHABET.length - FINAL_BASE;

const DIGIT_BY_CHARACTER_CODE = [];
ALPHABET.forEach((character, digit) => {
  DIGIT_BY_CHARACTER_CODE[character.charCodeAt(0)] = digit;
});

export const VARINT_TEXT_PATTERN = /^[#-[\]-~]*$/;

/** Maps 0, -1, 1, -2 to 0, 1, 2, 3. Bit operators would overflow on times. */
export function encodeZigzag(integer) {
  return integer < 0 ? -2 * integer - 1 : 2 * integer;
}

export function decodeZigzag(unsigned) {
  return unsigned % 2 === 1 ? -(unsigned + 1) / 2 : unsigned / 2;
}

/** Encodes the integer `unsigned`, least significant digit first. */
export function encodeVarint(unsigned) {
  let text = '';
  let remainder = unsigned;
  while (remainder >= FINAL_BASE) {
    text += ALPHABET[FINAL_BASE + (remainder % CONTINUATION_BASE)];
    remainder = Math.floor(remainder / CONTINUATION_BASE);
  }
  return text + ALPHABET[remainder];
}

/** Decodes the concatenated varints in `text`; throws if it is malformed. */
export function decodeVarints(text) {
  const values = [];
  let value = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = DIGIT_BY_CHARACTER_CODE[text.charCodeAt(index)];
    if (digit === undefined) {
      throw new Error(`Invalid varint character at index ${index}.`);
    }
    if (digit < FINAL_BASE) {
      values.push(value + digit * weight);
      value = 0;
      weight = 1;
    } else {
      value += (digit - FINAL_BASE) * weight;
      weight *= CONTINUATION_BASE;
    }
  }
  if (weight !== 1) {
    throw new Error('The last varint is truncated.');
  }
  return values;
}
