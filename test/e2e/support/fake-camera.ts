import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const MODULE_SIZE = 8;
const QUIET_ZONE_SIZE = 64;
const BLACK = 0;
const WHITE = 255;
const NEUTRAL_CHROMA = 128;

/** One YUV 4:2:0 frame that shows `text` as a QR code. */
function buildFrame(text) {
  const { modules } = QRCode.create(text);
  const luma = Buffer.alloc(FRAME_SIZE * FRAME_SIZE, WHITE);
  for (let y = 0; y < modules.size * MODULE_SIZE; y++) {
    for (let x = 0; x < modules.size * MODULE_SIZE; x++) {
      if (modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE))) {
        luma[(QUIET_ZONE_SIZE + y) * FRAME_SIZE + QUIET_ZONE_SIZE + x] = BLACK;
      }
    }
  }
  return Buffer.concat([
    Buffer.from('FRAME\n'),
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}

/** Chromium reads the Y4M file at `videoPath` each time a page opens the camera. */
export async function createFakeCamera(videoPath) {
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\n`;
  const showQrCode = (text) => writeFile(videoPath, [header, buildFrame(text)]);
  // Chromium lists the camera only if the file exists.
  await showQrCode('initial frame');
  return {
    showQrCode,
    launchArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  };
}
