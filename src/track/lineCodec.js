// Lines are bundled as integer deltas, which are small and quick to decode.
const POSITION_RESOLUTION_M = 0.01;
const CURVATURE_RESOLUTION_PER_M = 0.00001;

function encodeDeltas(values, resolution) {
  const integers = Array.from(values, value => Math.round(value / resolution));
  return integers.map((value, index) => value - (integers[index - 1] ?? 0));
}

function decodeDeltas(deltas, resolution) {
  const values = new Float64Array(deltas.length);
  let sum = 0;
  for (let index = 0; index < deltas.length; index++) {
    sum += deltas[index];
    values[index] = sum * resolution;
  }
  return values;
}

export function encodeLine({ xM, yM, curvature }) {
  return {
    x: encodeDeltas(xM, POSITION_RESOLUTION_M),
    y: encodeDeltas(yM, POSITION_RESOLUTION_M),
    curvature: encodeDeltas(curvature, CURVATURE_RESOLUTION_PER_M),
  };
}

export function decodeLine({ x, y, curvature }) {
  return {
    xM: decodeDeltas(x, POSITION_RESOLUTION_M),
    yM: decodeDeltas(y, POSITION_RESOLUTION_M),
    curvature: decodeDeltas(curvature, CURVATURE_RESOLUTION_PER_M),
  };
}
