import { JPEG_QUALITY } from '../media-services';

interface Size {
  width: number;
  height: number;
}

/** Draws `image` centred so that it covers `size`. A canvas carries no metadata, hence no location. */
export function drawImage(image: CanvasImageSource & Size, size: Size): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2D canvas context is unavailable');
  // JPEG has no transparency, which would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';

  const scale = Math.max(size.width / image.width, size.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  context.drawImage(image, (size.width - width) / 2, (size.height - height) / 2, width, height);
  return canvas;
}

export function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const handleBlob = (blob: Blob | null) =>
      blob ? resolve(blob) : reject(new Error('JPEG encoding failed'));
    canvas.toBlob(handleBlob, 'image/jpeg', JPEG_QUALITY);
  });
}
