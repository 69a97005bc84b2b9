import { simulateDrive, simulateRemoteDrive } from '../../dev/simulator';
import { expect, test } from './support/fixtures';
import { openPreview, playFixes, pressButton } from './support/preview';

const CENTER = { x: 195, y: 330 };

async function openDriveOnCircuit(page) {
  await openPreview(page, { query: { speed: 0 } });
  const { fixes } = simulateDrive({
    seed: 1,
    startDistM: 5000,
    distanceM: 600,
  });
  await playFixes(page, fixes);
}

/** Returns the translation and clockwise angle of an element's transform. */
function readTransform(page, testId) {
  return page.getByTestId(testId).evaluate(element => {
    const { a, b, e, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { x: e, y: f, angleDeg: (Math.atan2(b, a) * 180) / Math.PI };
  });
}

/** Returns the arrow's transform once the camera has stopped moving. */
async function readSettledArrow(page) {
  let previousX = null;
  await expect
    .poll(
      async () => {
        const { x } = await readTransform(page, 'map-tiles');
        const isSettled = x === previousX;
        previousX = x;
        return isSettled;
      },
      { intervals: [500] },
    )
    .toBe(true);
  return readTransform(page, 'position-arrow');
}

async function dragMap(page, offsetX) {
  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + offsetX, CENTER.y, { steps: 10 });
  await page.mouse.up();
}

/** Moves two fingers around CENTER, from horizontal to 40 points out. */
async function moveTwoFingers(page, { fromRadius = 40, toAngleDeg = 0 }) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step++) {
    const radius = fromRadius + ((40 - fromRadius) * step) / stepCount;
    const angleRad = (toAngleDeg * Math.PI * step) / stepCount / 180;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map(offset => ({
        x: CENTER.x + offset * Math.cos(angleRad),
        y: CENTER.y + offset * Math.sin(angleRad),
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('heading-up shows the car low on the map, pointing up', async ({
  page,
}) => {
  await openDriveOnCircuit(page);

  const arrow = await readSettledArrow(page);

  expect(arrow.x).toBeCloseTo(CENTER.x, 0);
  expect(arrow.y).toBeGreaterThan(CENTER.y + 80);
  expect(arrow.angleDeg).toBeCloseTo(0, 0);
});

test('dragging stops following until the map is recentred', async ({
  page,
}) => {
  await openDriveOnCircuit(page);
  await readSettledArrow(page);

  await dragMap(page, 100);
  expect((await readSettledArrow(page)).x).toBeGreaterThan(CENTER.x + 60);

  await pressButton(page, 'Recenter');
  expect((await readSettledArrow(page)).x).toBeCloseTo(CENTER.x, 0);
});

test('a panned map keeps its view when the phone is rotated', async ({
  page,
}) => {
  await openDriveOnCircuit(page);
  await readSettledArrow(page);
  await dragMap(page, 40);
  await readSettledArrow(page);

  await page.setViewportSize({ width: 844, height: 390 });

  const arrow = await readSettledArrow(page);
  expect(arrow.x).toBeGreaterThan(844 / 2);
  expect(arrow.y).toBeLessThan(390);
});

test('a double tap zooms in on the tapped point', async ({ page }) => {
  await openDriveOnCircuit(page);
  await readSettledArrow(page);

  await page.mouse.dblclick(CENTER.x - 50, CENTER.y);

  expect((await readSettledArrow(page)).x).toBeCloseTo(CENTER.x + 50, 0);
});

test('the circuit is in view from 2 km away', async ({ page }) => {
  await openPreview(page, { query: { speed: 0 } });
  await playFixes(page, simulateRemoteDrive().fixes.slice(0, 10));
  await readSettledArrow(page);

  const boxes = await page
    .getByTestId('map-outline')
    .evaluateAll(paths =>
      paths.map(path => path.getBoundingClientRect().toJSON()),
    );

  expect(
    boxes.some(
      box =>
        box.right > 0 && box.left < 390 && box.bottom > 160 && box.top < 500,
    ),
  ).toBe(true);
});

test('pressing a pin opens the place', async ({ page }) => {
  await openPreview(page);

  await pressButton(page, 'Car park: Einfahrt Nordschleife');

  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
});

test.describe('with two fingers', () => {
  test.use({ hasTouch: true });

  test('pinching zooms out from the ribbon to the outline', async ({
    page,
  }) => {
    await openDriveOnCircuit(page);
    await expect(page.getByTestId('map-asphalt')).not.toHaveCount(0);

    for (let pinchCount = 0; pinchCount < 2; pinchCount++) {
      // On a moving camera, the element under each finger would vary.
      await readSettledArrow(page);
      await moveTwoFingers(page, { fromRadius: 180 });
    }

    await expect(page.getByTestId('map-asphalt')).toHaveCount(0);
    await expect(page.getByTestId('map-outline')).not.toHaveCount(0);
  });

  test('twisting turns the map clockwise', async ({ page }) => {
    await openPreview(page);
    await expect(page.getByTestId('map-outline')).not.toHaveCount(0);

    await moveTwoFingers(page, { toAngleDeg: 90 });

    await expect
      .poll(async () => (await readTransform(page, 'map-tiles')).angleDeg)
      .toBeGreaterThan(70);
  });
});
