import { createCameraDayResponse } from '../../dev/feeds/fixtureResponses';
import { MAX_IMAGE_BYTES } from '../../src/services/feeds/webcamFeed';
import { CAMERAS } from '../../src/trackInfo/feedCatalog';
import { createLoopbackFeeds, NOW_MS } from './loopbackFeeds';
import { respondWith } from './loopbackServer';

const [CAMERA] = CAMERAS;

function createSize(resolution, cols = 1) {
  return { resolution, rows: 1, cols, tileWidth: 1200, tileHeight: 150 };
}

function respondWithJpeg(byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  return response => response.end(bytes);
}

async function fetchWebcam(dayFields, cameraImage) {
  const { feeds } = await createLoopbackFeeds({
    cameraDay: respondWith({
      ...createCameraDayResponse(NOW_MS),
      ...dayFields,
    }),
    cameraImage,
  });
  return feeds.fetchWebcam(CAMERA);
}

test('returns the Webcam with its picture as a data URI', async () => {
  expect(await fetchWebcam()).toEqual({
    id: '2527',
    title: 'Entrance',
    imageUrl:
      'https://panodata7.panomax.com/cams/2527/2026/06/14/14-20-00_reduced.jpg',
    capturedAt: '2026-06-14T12:20:00.000Z',
    aspectRatio: 5,
    imageDataUri: 'data:image/jpeg;base64,/9j/2Q==',
  });
});

test.each([
  [0, 'panodata.panomax.com'],
  [31, 'panodata31.panomax.com'],
])('loads a picture of storage %d from %s', async (storage, expectedHost) => {
  const { imageUrl } = await fetchWebcam({ storage });

  expect(new URL(imageUrl).host).toBe(expectedHost);
});

test('selects the newest image that is available', async () => {
  const { imageUrl } = await fetchWebcam({
    images: [
      { time: '13:50:00', available: true },
      { time: '14:00:07', available: true },
      { time: '14:10:00', available: false },
      null,
    ],
  });

  expect(imageUrl).toContain('/14-00-07_');
});

test('skips tiled sizes and the original', async () => {
  const { imageUrl } = await fetchWebcam({
    sizes: [
      createSize('original'),
      createSize('reduced', 2),
      createSize('small'),
    ],
  });

  expect(imageUrl).toMatch(/_small\.jpg$/);
});

test('dates the picture of a dead camera by its last day', async () => {
  const webcam = await fetchWebcam({
    date: '2024-12-03',
    images: [{ time: '10:41:09', available: true }],
  });

  expect(webcam).toMatchObject({
    imageUrl: expect.stringContaining('/2024/12/03/10-41-09_'),
    capturedAt: '2024-12-03T09:41:09.000Z',
  });
});

test.each([
  ['no image', { images: [] }],
  ['only the original size', { sizes: [createSize('original')] }],
  ['a null date', { date: null }],
  ['a storage that is not a number', { storage: 'seven' }],
])('rejects a day with %s', async (_, dayFields) => {
  await expect(fetchWebcam(dayFields)).rejects.toMatchObject({
    code: 'invalid',
  });
});

test('encodes the largest accepted picture in about 1 MB', async () => {
  const webcam = await fetchWebcam({}, respondWithJpeg(MAX_IMAGE_BYTES));

  expect(JSON.stringify(webcam).length).toBeLessThan(1010000);
});

test('rejects a picture one byte above the limit', async () => {
  await expect(
    fetchWebcam({}, respondWithJpeg(MAX_IMAGE_BYTES + 1)),
  ).rejects.toMatchObject({ code: 'tooLarge' });
});

test('does not download the cached picture again', async () => {
  const { feeds, server } = await createLoopbackFeeds();
  const cachedWebcam = await feeds.fetchWebcam(CAMERA);

  await feeds.fetchWebcam(CAMERA, cachedWebcam);

  expect(server.requests.map(request => request.endpointName)).toEqual([
    'cameraDay',
    'cameraImage',
    'cameraDay',
  ]);
});
