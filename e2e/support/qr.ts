import { writeFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';

/** The text of the QR that is on the screen, read from a screenshot. Null when none can be read. */
export async function readQr(where: Page | Locator): Promise<string | null> {
  const { data, width, height } = PNG.sync.read(await where.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
}

/** What Chromium's fake camera sees. The picture changes at once, also while a page is watching. */
export interface Camera {
  show(qrText: string): void;
  clear(): void;
}

const [WIDTH, HEIGHT, QR_SIZE] = [640, 480, 300];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

function drawQr(brightness: Buffer, text: string): void {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(QR_SIZE / modules.size);
  const side = scale * modules.size;
  const corner = Math.floor((HEIGHT - side) / 2) * WIDTH + Math.floor((WIDTH - side) / 2);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale))) brightness[corner + y * WIDTH + x] = BLACK;
    }
  }
}

/** Chromium loops the one-frame video in `file` and rereads it each time, so it is overwritten in place. */
export function fakeCamera(file: string): Camera {
  function write(flag: string, qrText?: string): void {
    const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
    if (qrText) drawQr(brightness, qrText);
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    writeFileSync(file, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]), { flag });
  }
  write('w');
  return { show: (qrText) => write('r+', qrText), clear: () => write('r+') };
}
