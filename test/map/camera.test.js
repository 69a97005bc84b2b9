import {
  fromScreenPoint,
  MAX_ZOOM,
  panCamera,
  rotateCamera,
  toScreenPoint,
  zoomCamera,
} from '../../src/components/map/camera';
import {
  getFixedCamera,
  getFollowCamera,
} from '../../src/components/map/framing';
import { createPoseTracker } from '../../src/components/map/poseTracker';
import { getPointAt, track } from '../../src/track';
import { createPose, VIEWPORT } from './mapFixtures';

const CAMERA = {
  x: 100,
  y: 200,
  anchorX: 195,
  anchorY: 400,
  zoom: 1,
  headingDeg: 90,
};
const FINGER = { x: 60, y: 500 };
const CENTRELINE = Array.from(track.xM, (x, index) => ({
  x,
  y: track.yM[index],
}));

function expectPoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x);
  expect(actual.y).toBeCloseTo(expected.y);
}

function isInClearArea(camera, point) {
  const { x, y } = toScreenPoint(camera, point);
  const { width, height, padding } = VIEWPORT;
  return x > 0 && x < width && y > padding.top && y < height - padding.bottom;
}

describe('projection', () => {
  const touchedPoint = fromScreenPoint(CAMERA, FINGER);

  test('a camera heading east shows east up and north on the left', () => {
    expectPoint(toScreenPoint(CAMERA, { x: 110, y: 205 }), { x: 185, y: 380 });
  });

  test('a pan moves the map with the finger', () => {
    const camera = panCamera(CAMERA, 30, -20);

    expectPoint(toScreenPoint(camera, touchedPoint), { x: 90, y: 480 });
  });

  test.each([
    ['pinch', zoomCamera(CAMERA, -1.5, FINGER)],
    ['rotation', rotateCamera(CAMERA, 1, FINGER)],
  ])('a %s keeps the point under the fingers', (name, camera) => {
    expectPoint(toScreenPoint(camera, touchedPoint), FINGER);
  });

  test('a clockwise quarter turn brings north from the left to the top', () => {
    expect(rotateCamera(CAMERA, Math.PI / 2, FINGER).headingDeg).toBeCloseTo(0);
  });

  test('a pinch stops at the zoom limit', () => {
    expect(zoomCamera(CAMERA, 10, FINGER).zoom).toBe(MAX_ZOOM);
  });
});

describe('fixed cameras', () => {
  test('the overview shows the whole circuit', () => {
    const camera = getFixedCamera('overview', VIEWPORT);

    expect(CENTRELINE.every(point => isInClearArea(camera, point))).toBe(true);
  });

  test.each([-200, track.lengthM - 200])(
    'a stretch from %d m is framed across the end of the lap',
    fromDistM => {
      const stretch = { fromDistM, toDistM: 200, headingUp: true };
      const camera = getFixedCamera(stretch, VIEWPORT);

      expect(
        [-200, 0, 200, 2000].map(distM =>
          isInClearArea(camera, getPointAt(distM)),
        ),
      ).toEqual([true, true, true, false]);
    },
  );

  test('a map smaller than its padding still has a finite camera', () => {
    const camera = getFixedCamera('overview', { ...VIEWPORT, height: 100 });

    expect(Object.values(camera).every(Number.isFinite)).toBe(true);
  });
});

describe('the follow camera', () => {
  test.each([
    ['heading', 469.6],
    ['north', 340],
  ])('orientation %s puts the car at y = %d', (orientation, y) => {
    const pose = createPose(5000, 30);
    const camera = getFollowCamera(pose, VIEWPORT, orientation);

    expectPoint(toScreenPoint(camera, pose), { x: 195, y });
  });

  test.each([10, 30, 50, 70])('shows 4 s of a straight at %i m/s', speedMps => {
    const pose = createPose(18500, speedMps);
    const camera = getFollowCamera(pose, VIEWPORT, 'heading');

    expect(isInClearArea(camera, getPointAt(18500 + 4 * speedMps))).toBe(true);
  });

  test.each([500, 2000, 200000])(
    'shows the circuit at every heading from %i m away',
    distanceM => {
      const { x, y } = CENTRELINE.reduce((a, b) => (a.x > b.x ? a : b));
      for (let headingDeg = 0; headingDeg < 360; headingDeg += 45) {
        const pose = { x: x + distanceM, y, headingDeg, speedMps: 20 };
        const camera = getFollowCamera(
          { ...pose, distM: null },
          VIEWPORT,
          'heading',
        );

        expect(isInClearArea(camera, { x, y })).toBe(true);
      }
    },
  );
});

describe('the pose tracker', () => {
  const FOLLOWING = {
    isFollowing: true,
    viewport: VIEWPORT,
    orientation: 'heading',
  };

  function trackPoses(poses, options = FOLLOWING) {
    const renderer = {
      getCamera: () => getFollowCamera(poses[0], VIEWPORT, 'heading'),
      setCamera: jest.fn(),
      glideCamera: jest.fn(),
      setArrow: jest.fn(),
      glideArrow: jest.fn(),
    };
    const tracker = createPoseTracker(renderer);
    poses.forEach(pose => tracker.addSample(pose, options));
    return renderer;
  }

  test('starts no animation for a standing car', () => {
    const renderer = trackPoses(Array(10).fill(createPose(5000)));

    expect(renderer.glideCamera).not.toHaveBeenCalled();
    expect(renderer.glideArrow).not.toHaveBeenCalled();
  });

  test('aims a glide at where the car will be when it ends', () => {
    const renderer = trackPoses([createPose(18500, 40), createPose(18505, 40)]);

    const [target] = renderer.glideArrow.mock.lastCall;
    const { x, y } = getPointAt(18515);
    expect(Math.hypot(target.x - x, target.y - y)).toBeLessThan(0.1);
  });

  test('turns the short way through north', () => {
    const renderer = trackPoses(
      [350, 10].map(headingDeg => ({ ...createPose(5000), headingDeg })),
    );

    expect(renderer.glideArrow.mock.lastCall[0].headingDeg).toBe(370);
    expect(renderer.glideCamera.mock.lastCall[0].headingDeg).toBe(362);
  });

  test('jumps to a distant pose', () => {
    const renderer = trackPoses([createPose(5000), createPose(12000)]);

    expectPoint(renderer.setCamera.mock.lastCall[0], getPointAt(12000));
    expectPoint(renderer.setArrow.mock.lastCall[0], getPointAt(12000));
  });

  test('moves only the arrow while not following', () => {
    const renderer = trackPoses([createPose(5000), createPose(5010)], {
      ...FOLLOWING,
      isFollowing: false,
    });

    expect(renderer.glideArrow).toHaveBeenCalled();
    expect(renderer.glideCamera).not.toHaveBeenCalled();
  });
});
