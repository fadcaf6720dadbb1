import {crc32, deflateSync} from 'node:zlib';
import type {RenderedImage} from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** IHDR fields: bit depth 8, colour type 2 (RGB), and default compression, filter and interlace methods. */
const RGB_8_BIT_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Encodes a PNG without an alpha channel, which the App Store requires and resvg cannot write. */
export function encodeOpaquePng({
  width,
  height,
  pixels,
}: RenderedImage): Buffer {
  // Each scanline starts with a filter type byte; 0 means unfiltered.
  const scanlineLength = 1 + 3 * width;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceOffset = 4 * (y * width + x);
      const targetOffset = y * scanlineLength + 1 + 3 * x;
      pixels.copy(scanlines, targetOffset, sourceOffset, sourceOffset + 3);
    }
  }
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    RGB_8_BIT_FORMAT,
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
