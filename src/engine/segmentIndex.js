import Flatbush from 'flatbush';

/**
 * Projects (x, y) onto segments `firstIndex` to `lastIndex` of `line`; indices
 * wrap around. Returns the distance and the fractional index of the foot.
 */
export function projectOntoLine({ xM, yM }, firstIndex, lastIndex, x, y) {
  const pointCount = xM.length;
  let minSquaredDistance = Infinity;
  let fractionalIndex = 0;
  let index = ((firstIndex % pointCount) + pointCount) % pointCount;
  for (let count = firstIndex; count <= lastIndex; count++) {
    const nextIndex = index + 1 === pointCount ? 0 : index + 1;
    const segmentX = xM[nextIndex] - xM[index];
    const segmentY = yM[nextIndex] - yM[index];
    const pointX = x - xM[index];
    const pointY = y - yM[index];
    const rawFraction =
      (pointX * segmentX + pointY * segmentY) /
      (segmentX * segmentX + segmentY * segmentY);
    const fraction = rawFraction > 1 ? 1 : rawFraction > 0 ? rawFraction : 0;
    const errorX = pointX - fraction * segmentX;
    const errorY = pointY - fraction * segmentY;
    const squaredDistance = errorX * errorX + errorY * errorY;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      fractionalIndex = index + fraction;
    }
    index = nextIndex;
  }
  return { offsetM: Math.sqrt(minSquaredDistance), fractionalIndex };
}

/**
 * Indexes `chunks`, each `{ line, firstIndex, lastIndex }`. Returns a function
 * that gives the nearest projection within `radiusM` of a point, or null.
 */
export function createSegmentIndex(chunks) {
  const tree = new Flatbush(chunks.length);
  for (const { line, firstIndex, lastIndex } of chunks) {
    const xs = [];
    const ys = [];
    for (let index = firstIndex; index <= lastIndex + 1; index++) {
      xs.push(line.xM[index % line.xM.length]);
      ys.push(line.yM[index % line.yM.length]);
    }
    tree.add(
      Math.min(...xs),
      Math.min(...ys),
      Math.max(...xs),
      Math.max(...ys),
    );
  }
  tree.finish();

  return function findNearest({ x, y }, radiusM) {
    let nearest = null;
    for (const chunkIndex of tree.search(
      x - radiusM,
      y - radiusM,
      x + radiusM,
      y + radiusM,
    )) {
      const { line, firstIndex, lastIndex } = chunks[chunkIndex];
      const projection = projectOntoLine(line, firstIndex, lastIndex, x, y);
      if (projection.offsetM <= (nearest?.offsetM ?? radiusM)) {
        nearest = projection;
      }
    }
    return nearest;
  };
}
