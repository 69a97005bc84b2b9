import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const RGB_COLOR_TYPE = 2;

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/**
 * Encodes RGBA `pixels` as a PNG without an alpha channel. The App Store
 * rejects an icon that has one, and resvg always writes one.
 */
export function encodeOpaquePng({ pixels, width, height }) {
  // Each row starts with a filter type byte, where 0 means no filter.
  const rowLength = 1 + 3 * width;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = 4 * (y * width + x);
      pixels.copy(rows, y * rowLength + 1 + 3 * x, offset, offset + 3);
    }
  }
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, RGB_COLOR_TYPE, 0, 0, 0]),
  ]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
