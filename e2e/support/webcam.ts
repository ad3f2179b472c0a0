import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toBuffer as renderQrCode } from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const QR_CODE_SIZE_PX = 240;
const MID_GREY = 128;

/** The picture of Chromium's fake camera. It reads the file again for every frame. */
export interface Webcam {
  videoPath: string;
  showCode(content: string): Promise<void>;
  clear(): Promise<void>;
  dispose(): Promise<void>;
}

/** A one-frame YUV 4:2:0 video. `luma` has a byte a pixel, and the chroma planes are neutral. */
function encodeY4m(luma: Buffer): Buffer {
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    luma,
    Buffer.alloc(luma.length / 2, MID_GREY),
  ]);
}

async function renderLuma(content: string): Promise<Buffer> {
  const horizontalMargin = (WIDTH - QR_CODE_SIZE_PX) / 2;
  const verticalMargin = (HEIGHT - QR_CODE_SIZE_PX) / 2;
  return sharp(await renderQrCode(content))
    .resize(QR_CODE_SIZE_PX)
    .extend({
      left: horizontalMargin,
      right: horizontalMargin,
      top: verticalMargin,
      bottom: verticalMargin,
      background: 'grey',
    })
    .extractChannel('green')
    .raw()
    .toBuffer();
}

export async function createWebcam(): Promise<Webcam> {
  const directory = await mkdtemp(path.join(tmpdir(), 'gatepost-webcam-'));
  const videoPath = path.join(directory, 'camera.y4m');
  const blankVideo = encodeY4m(Buffer.alloc(WIDTH * HEIGHT, MID_GREY));
  await writeFile(videoPath, blankVideo);

  // Chromium holds the file open, so it is overwritten in place and never truncated.
  const overwriteVideo = (video: Buffer): Promise<void> =>
    writeFile(videoPath, video, { flag: 'r+' });

  return {
    videoPath,
    showCode: async (content) => overwriteVideo(encodeY4m(await renderLuma(content))),
    clear: () => overwriteVideo(blankVideo),
    dispose: () => rm(directory, { recursive: true }),
  };
}
