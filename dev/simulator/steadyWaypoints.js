/** Returns waypoints that follow `points` at a steady `speedMps`. */
export function createSteadyWaypoints(points, speedMps) {
  let travelledM = 0;
  return points.map(({ x, y }, index) => {
    const previous = points[index - 1] ?? points[0];
    travelledM += Math.hypot(x - previous.x, y - previous.y);
    return { x, y, travelledM, speedMps };
  });
}
