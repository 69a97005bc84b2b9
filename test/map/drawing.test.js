import { toScreenPoint } from '../../src/components/map/camera';
import {
  getFixedCamera,
  getFollowCamera,
} from '../../src/components/map/framing';
import {
  CIRCUIT_LABEL,
  createLabels,
  getLabelPoint,
  selectLabels,
} from '../../src/components/map/labels';
import {
  createSpeedTrace,
  TRACE_COLORS,
} from '../../src/components/map/speedTrace';
import { createLayers } from '../../src/components/map/svg/layers';
import { chooseRasterZoom } from '../../src/components/map/svg/snapshot';
import {
  createTileDrawing,
  listTiles,
} from '../../src/components/map/svg/tiles';
import { corners, track } from '../../src/track';
import { createPose, VIEWPORT } from './mapFixtures';

function getDrivingCamera(distM, speedMps) {
  return getFollowCamera(createPose(distM, speedMps), VIEWPORT, 'heading');
}

const SLOW_ZOOM = getDrivingCamera(0, 0).zoom;
const FAST_ZOOM = getDrivingCamera(0, 80).zoom;
const OVERVIEW_ZOOM = getFixedCamera('overview', VIEWPORT).zoom;

describe('tiles', () => {
  const scale = 2 ** SLOW_ZOOM;
  const layers = createLayers(SLOW_ZOOM, {
    showRacingLine: true,
    traceChunks: [],
  });
  // The most tiles are mounted at top speed, after drawing them at a standstill.
  const views = Array.from({ length: 42 }, (_, index) => {
    const camera = getDrivingCamera(index * 500, 80);
    const drawings = listTiles(layers, SLOW_ZOOM, {
      camera,
      viewport: VIEWPORT,
    })
      .map(tile => createTileDrawing(layers, SLOW_ZOOM, tile))
      .filter(Boolean);
    return { camera, drawings };
  });

  function listAsphaltPoints({ box, paths }) {
    const asphalt = paths.find(({ layer }) => layer.id === 'asphalt');
    return Array.from(asphalt?.data.matchAll(/[ML](\S+) ([^ML]+)/g) ?? [])
      .map(([, x, y]) => ({ x: box.left + Number(x), y: box.top + Number(y) }))
      .filter(({ x }) => x >= box.left && x <= box.right)
      .filter(({ y }) => y >= box.top && y <= box.bottom)
      .map(({ x, y }) => ({ x: x / scale, y: -y / scale }));
  }

  function isOnScreen(camera, point) {
    const { x, y } = toScreenPoint(camera, point);
    return x >= 0 && x <= VIEWPORT.width && y >= 0 && y <= VIEWPORT.height;
  }

  test('draw every centreline point that is on screen', () => {
    const points = Array.from(track.xM, (x, i) => ({ x, y: track.yM[i] }));
    for (const { camera, drawings } of views) {
      const drawnPoints = drawings.flatMap(listAsphaltPoints);
      const isDrawn = ({ x, y }) =>
        drawnPoints.some(drawn => Math.hypot(drawn.x - x, drawn.y - y) < 0.1);

      expect(
        points.filter(point => isOnScreen(camera, point) && !isDrawn(point)),
      ).toEqual([]);
    }
  });

  test('need less bitmap area than five screens', () => {
    const areasPt = views.map(({ drawings }) =>
      drawings
        .map(({ box }) => (box.right - box.left) * (box.bottom - box.top))
        .reduce((a, b) => a + b),
    );

    expect(Math.max(...areasPt)).toBeLessThan(
      5 * VIEWPORT.width * VIEWPORT.height,
    );
  });

  test('are not redrawn when the car accelerates', () => {
    expect(chooseRasterZoom(SLOW_ZOOM, FAST_ZOOM)).toBe(SLOW_ZOOM);
  });

  test('are redrawn before they are enlarged by half', () => {
    expect(chooseRasterZoom(0, Math.log2(1.5))).toBe(Math.log2(1.5));
  });
});

describe('labels', () => {
  const allLabels = createLabels({ corners, places: track.places });

  function getMinSpacingPt(selection, zoom) {
    const points = selection.map(({ label }) => getLabelPoint(label, zoom));
    const spacingsM = points.flatMap((a, index) =>
      points.slice(index + 1).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    return Math.min(...spacingsM) * 2 ** zoom;
  }

  test('include every corner at top speed', () => {
    const selection = selectLabels(allLabels, FAST_ZOOM);

    expect(selection.filter(({ label }) => label.corner)).toHaveLength(
      corners.length,
    );
  });

  test('of corners do not overlap at top speed', () => {
    const selection = selectLabels(createLabels({ corners }), FAST_ZOOM);

    expect(getMinSpacingPt(selection, FAST_ZOOM)).toBeGreaterThanOrEqual(36);
  });

  test('are a touch target apart in the overview', () => {
    const selection = selectLabels(allLabels, OVERVIEW_ZOOM);

    expect(selection.length).toBeGreaterThan(5);
    expect(getMinSpacingPt(selection, OVERVIEW_ZOOM)).toBeGreaterThan(44);
  });

  test('name the selected place, whatever is near it', () => {
    for (const place of track.places) {
      const labels = createLabels({
        places: track.places,
        selectedPlaceId: place.id,
      });

      expect(selectLabels(labels, OVERVIEW_ZOOM)[0]).toMatchObject({
        label: { place },
        hasCaption: true,
      });
    }
  });

  test("give way to the circuit's name from afar", () => {
    expect(selectLabels(allLabels, -10)).toEqual([
      { label: CIRCUIT_LABEL, hasCaption: true },
    ]);
  });
});

describe('createSpeedTrace', () => {
  function traceSpeeds(speedsKmh) {
    return createSpeedTrace(
      speedsKmh.map(speedKmh => ({ lat: 50.35, lon: 6.95, speedKmh })),
    );
  }

  test('colours from the slowest fix to the fastest', () => {
    expect(traceSpeeds([200, 60, 130])).toMatchObject({
      minSpeedKmh: 60,
      maxSpeedKmh: 200,
      trace: [
        { color: 'rgb(255, 216, 77)' },
        { color: 'rgb(91, 108, 240)' },
        { color: 'rgb(224, 88, 159)' },
      ],
    });
  });

  test('gives a steady speed one colour', () => {
    expect(traceSpeeds([100, 100]).trace).toMatchObject(
      Array(2).fill({ color: TRACE_COLORS[0] }),
    );
  });

  test('is empty if no fix has a speed', () => {
    expect(traceSpeeds([null, null])).toEqual({
      trace: [],
      minSpeedKmh: null,
      maxSpeedKmh: null,
    });
  });
});
