import { crc32, deflateSync } from 'node:zlib';

const [WIDTH, HEIGHT] = [480, 320];

function chunk(type: string, data: Buffer): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** A PNG of a sunrise over two hills. */
export function drawPicture(): Buffer {
  // Each row starts with a zero byte, for "no filter".
  const rowBytes = 1 + WIDTH * 3;
  const rows = Buffer.alloc(rowBytes * HEIGHT);
  for (let x = 0; x < WIDTH; x++) {
    const [nearHill, farHill] = [255 + 22 * Math.sin(x / 70), 215 + 26 * Math.cos(x / 95)];
    for (let y = 0; y < HEIGHT; y++) {
      const inSun = (x - 310) ** 2 + (y - 170) ** 2 < 56 ** 2;
      const sky = inSun ? [255, 240, 200] : [250, 140 + y / 3, 120 + y / 8];
      const colour = y > nearHill ? [92, 52, 70] : y > farHill ? [164, 84, 84] : sky;
      rows.set(colour, y * rowBytes + 1 + x * 3);
    }
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
