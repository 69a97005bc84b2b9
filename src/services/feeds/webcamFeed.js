import { fromUint8Array } from 'js-base64';
import * as v from 'valibot';
import { parseBerlinTime } from '../../trackInfo/berlinTime';
import { FeedError } from './feedError';

// 1 MB as base64. Android cannot read back a stored value above 2 MB.
export const MAX_IMAGE_BYTES = 750000;
// In order of preference. 'original' is listed too, but answers 404.
const RESOLUTIONS = ['reduced', 'optimized', 'small'];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const daySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  storage: v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
  sizes: v.array(v.unknown()),
  images: v.array(v.unknown()),
});

const pixelCountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const singleTileSizeSchema = v.object({
  rows: v.literal(1),
  cols: v.literal(1),
  tileWidth: pixelCountSchema,
  tileHeight: pixelCountSchema,
});

const availableImageSchema = v.object({
  time: v.pipe(v.string(), v.isoTimeSecond()),
  available: v.literal(true),
});

function selectSize(sizes) {
  const candidates = sizes.filter(size => v.is(singleTileSizeSchema, size));
  return RESOLUTIONS.map(resolution =>
    candidates.find(size => size.resolution === resolution),
  ).find(size => size !== undefined);
}

function buildImageUrl(cameraId, { date, storage }, { time }, { resolution }) {
  const host = `panodata${storage === 0 ? '' : storage}.panomax.com`;
  const directory = `cams/${cameraId}/${date.replaceAll('-', '/')}`;
  const fileName = `${time.replaceAll(':', '-')}_${resolution}.jpg`;
  return `https://${host}/${directory}/${fileName}`;
}

// A remote <Image> would keep cookies, and would not show offline.
async function fetchImageDataUri(client, imageUrl) {
  const bytes = await client.fetchBytes(imageUrl, MAX_IMAGE_BYTES);
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new FeedError('invalid', `${imageUrl} is not a JPEG image.`);
  }
  return `data:image/jpeg;base64,${fromUint8Array(bytes)}`;
}

/**
 * Returns the newest picture of `camera` as a Webcam with `imageDataUri` and
 * `aspectRatio`. The picture of `cachedWebcam` is not downloaded again.
 */
export async function fetchWebcam(client, camera, cachedWebcam) {
  const day = await client.fetchJson(
    `https://api.panomax.com/1.0/cams/${camera.id}/images/day`,
    daySchema,
  );
  const image = day.images.findLast(item => v.is(availableImageSchema, item));
  if (!image) {
    throw new FeedError('invalid', `No available image on ${day.date}.`);
  }
  const size = selectSize(day.sizes);
  if (!size) {
    throw new FeedError('invalid', `No single-tile size among ${RESOLUTIONS}.`);
  }
  const imageUrl = buildImageUrl(camera.id, day, image, size);
  if (imageUrl === cachedWebcam?.imageUrl) {
    return cachedWebcam;
  }
  return {
    id: camera.id,
    title: camera.title,
    imageUrl,
    capturedAt: new Date(parseBerlinTime(day.date, image.time)).toISOString(),
    aspectRatio: size.tileWidth / size.tileHeight,
    imageDataUri: await fetchImageDataUri(client, imageUrl),
  };
}
