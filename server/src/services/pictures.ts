import { limits, refusal, type PhotoSize } from '@standmark/domain';
import sharp from 'sharp';

/** The longer side, in pixels. */
const sidePx = { full: 2560, thumbnail: 400 };

/** How JPEG, PNG and WebP files begin. sharp would also run its SVG, TIFF and other decoders. */
const ALLOWED_FORMATS = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const unreadable = () => Promise.reject(refusal('not_an_image'));

/** Decoding and encoding anew turns the picture upright and drops its metadata. */
const render = (file: Buffer, size: PhotoSize) =>
  sharp(file)
    .autoOrient()
    .resize(sidePx[size], sidePx[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(unreadable);

/** An uploaded file as the JPEGs that are stored. */
export async function renderPictures(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!ALLOWED_FORMATS.test(file.toString('latin1', 0, 12))) return unreadable();
  const header = sharp(file, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(unreadable);
  if (width * height > limits.photoPixels) throw refusal('too_many_pixels');
  const full = await render(file, 'full');
  return { full, thumbnail: await render(full, 'thumbnail') };
}
