import type { Page } from '@playwright/test';
import createQrCode from 'qrcode-generator';

/** Runs in the page. */
function replaceWebcam(imageUrl: string): void {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const height = (320 * image.height) / image.width;
    context.fillStyle = '#55554c';
    setInterval(() => {
      context.fillRect(0, 0, 640, 640);
      context.drawImage(image, 160, 320 - height / 2, 320, height);
    }, 100);
    return canvas.captureStream();
  };
}

/** From the next `page.goto`, the webcam sees a QR code of `text`. */
export async function showCodeToWebcam(page: Page, text: string): Promise<void> {
  const code = createQrCode(0, 'M');
  code.addData(text);
  code.make();
  await page.context().grantPermissions(['camera', 'local-network-access']);
  await page.addInitScript(replaceWebcam, code.createDataURL(8));
}
