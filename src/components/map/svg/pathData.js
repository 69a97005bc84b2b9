const MIN_POINT_SPACING_PT = 1.5;

/** Returns a line's point within `box`, moved `offsetPt` to the line's right. */
function getPathPoint({ xM, yM }, index, { scale, box, offsetPt }) {
  const x = xM[index] * scale - box.left;
  const y = -yM[index] * scale - box.top;
  if (offsetPt === 0) {
    return { x, y };
  }
  const previousIndex = Math.max(0, index - 1);
  const nextIndex = Math.min(xM.length - 1, index + 1);
  const eastM = xM[nextIndex] - xM[previousIndex];
  const northM = yM[nextIndex] - yM[previousIndex];
  const lengthM = Math.hypot(eastM, northM);
  return {
    x: x + (offsetPt * northM) / lengthM,
    y: y + (offsetPt * eastM) / lengthM,
  };
}

/** Returns SVG path data for `chunks`, without points too close to be seen. */
export function createPathData(chunks, placement) {
  const minSpacingM = MIN_POINT_SPACING_PT / placement.scale;
  const commands = [];
  let lastLine = null;
  let lastDrawnIndex = null;

  function addCommand(command, line, index) {
    const { x, y } = getPathPoint(line, index, placement);
    commands.push(`${command}${x.toFixed(1)} ${y.toFixed(1)}`);
    lastLine = line;
    lastDrawnIndex = index;
  }

  for (const { line, firstIndex, lastIndex } of chunks) {
    const { xM, yM } = line;
    if (line !== lastLine || firstIndex !== lastDrawnIndex) {
      addCommand('M', line, firstIndex);
    }
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const spacingM = Math.hypot(
        xM[index] - xM[lastDrawnIndex],
        yM[index] - yM[lastDrawnIndex],
      );
      if (index === lastIndex || spacingM >= minSpacingM) {
        addCommand('L', line, index);
      }
    }
  }
  return commands.join('');
}
