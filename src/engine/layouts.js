import { getForwardDistance, track } from '../track';

function createLayout(startLine, finishLine) {
  return {
    startLine,
    finishLine,
    sectorLines: track.sectorLines,
    startDistM: startLine.distM,
    lengthM:
      getForwardDistance(startLine.distM, finishLine.distM) || track.lengthM,
  };
}

export const LAYOUTS = {
  full: createLayout(track.startLine, track.startLine),
  btg: createLayout(track.bridgeLine, track.gantryLine),
};
