import {
  decodeVarints,
  decodeZigzag,
  encodeVarint,
  encodeZigzag,
} from './varintText';

// On the circuit, one unit is 0.11 m of latitude and 0.07 m of longitude.
const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_KMH = 10;
const UNITS_PER_METRE = 10;
const NULL_UNITS = -1;
// After a longer gap, the previous step is no guide to the next one.
const MAX_INTERVAL_RATIO = 4;

function toMetreUnits(metres) {
  return metres === null ? NULL_UNITS : Math.round(metres * UNITS_PER_METRE);
}

function fromMetreUnits(units) {
  return units === NULL_UNITS ? null : units / UNITS_PER_METRE;
}

/** Returns the state from which the encoder and the decoder predict a fix. */
function createPrediction() {
  return {
    time: { value: 0, step: 0 },
    lat: { value: 0, step: 0 },
    lon: { value: 0, step: 0 },
    dist: { value: 0, step: 0 },
    speed: { value: 0, step: 0 },
    accuracy: { value: NULL_UNITS, step: 0 },
  };
}

/** Moves `time` on; returns the new interval as a multiple of the last one. */
function advanceTime(time, timeMs, isFirstFix) {
  const intervalMs = isFirstFix ? 0 : timeMs - time.value;
  const ratio = intervalMs / time.step;
  time.value = timeMs;
  time.step = intervalMs;
  return ratio > 0 && ratio <= MAX_INTERVAL_RATIO ? ratio : 0;
}

function encodeField(field, value, intervalRatio) {
  const step = value - field.value;
  const residual = step - Math.round(field.step * intervalRatio);
  field.value = value;
  field.step = step;
  return encodeVarint(encodeZigzag(residual));
}

function decodeField(field, varint, intervalRatio) {
  field.step = decodeZigzag(varint) + Math.round(field.step * intervalRatio);
  field.value += field.step;
}

/**
 * Returns a function that encodes each fix relative to the previous ones.
 * Its concatenated results are one block, which `decodeFixes` reads alone.
 */
export function createFixEncoder() {
  const { time, lat, lon, dist, speed, accuracy } = createPrediction();
  let isFirstFix = true;

  return function encodeFix(fix) {
    const timeResidual = fix.t - time.value - time.step;
    const ratio = advanceTime(time, fix.t, isFirstFix);
    const accuracyUnits = toMetreUnits(fix.accuracyM);
    const hasNewAccuracy = accuracyUnits !== accuracy.value;
    isFirstFix = false;
    return (
      encodeVarint(2 * encodeZigzag(timeResidual) + (hasNewAccuracy ? 1 : 0)) +
      encodeField(lat, Math.round(fix.lat * UNITS_PER_DEGREE), ratio) +
      encodeField(lon, Math.round(fix.lon * UNITS_PER_DEGREE), ratio) +
      encodeField(dist, toMetreUnits(fix.distM), ratio) +
      encodeField(speed, Math.round(fix.speedKmh * UNITS_PER_KMH), 0) +
      (hasNewAccuracy ? encodeField(accuracy, accuracyUnits, 0) : '')
    );
  };
}

export function encodeFixes(fixes) {
  return fixes.map(createFixEncoder()).join('');
}

/** Decodes one `block`; throws if it is malformed. */
export function decodeFixes(block) {
  const { time, lat, lon, dist, speed, accuracy } = createPrediction();
  const varints = decodeVarints(block);
  const fixes = [];
  let index = 0;
  while (index < varints.length) {
    const header = varints[index++];
    const timeResidual = decodeZigzag(Math.floor(header / 2));
    const t = time.value + time.step + timeResidual;
    const ratio = advanceTime(time, t, fixes.length === 0);
    decodeField(lat, varints[index++], ratio);
    decodeField(lon, varints[index++], ratio);
    decodeField(dist, varints[index++], ratio);
    decodeField(speed, varints[index++], 0);
    if (header % 2 === 1) {
      decodeField(accuracy, varints[index++], 0);
    }
    fixes.push({
      t,
      lat: lat.value / UNITS_PER_DEGREE,
      lon: lon.value / UNITS_PER_DEGREE,
      speedKmh: speed.value / UNITS_PER_KMH,
      accuracyM: fromMetreUnits(accuracy.value),
      distM: fromMetreUnits(dist.value),
    });
  }
  if (index > varints.length) {
    throw new Error(`The block ends inside fix ${fixes.length - 1}.`);
  }
  return fixes;
}
