import { createSpeedTrace } from '../../src/components/map/speedTrace';
import { corners, getPointAt, toLatLon, track } from '../../src/track';

/** Drive on a 390 by 844 phone, with its panels as padding. */
export const VIEWPORT = {
  width: 390,
  height: 770,
  padding: { top: 160, right: 0, bottom: 250, left: 0 },
};

export const KARUSSELL = corners.find(({ id }) => id === 'karussell');
export const KARUSSELL_STRETCH = {
  fromDistM: KARUSSELL.entryDistM - 100,
  toDistM: KARUSSELL.exitDistM + 100,
};

export function createPose(distM, speedMps = 0) {
  return { ...getPointAt(distM), speedMps, distM };
}

/** Returns a getPose that drives at a steady speed on the (fake) system time. */
export function createMovingPose(startDistM, speedMps) {
  const startTimeMs = Date.now();
  return () =>
    createPose(
      startDistM + (speedMps * (Date.now() - startTimeMs)) / 1000,
      speedMps,
    );
}

export function createLapTrace(fixCount) {
  const fixes = Array.from({ length: fixCount }, (_, index) => {
    const distM = (track.lengthM * index) / fixCount;
    const speedKmh = 140 + 80 * Math.sin(distM / 300);
    return { ...toLatLon(getPointAt(distM)), speedKmh };
  });
  return createSpeedTrace(fixes).trace;
}
