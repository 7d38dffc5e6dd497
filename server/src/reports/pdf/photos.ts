import type { Photo } from '@standmark/domain';
import sharp from 'sharp';
import { photoPath } from '../../services/photoFiles';
import type { Source } from '../job';
import { clockIn, countOf, listed } from '../wording';
import { tones } from './colours';
import { CORNER, heading, LEFT, makeRoom, oneLine, WIDTH, write, type Pdf } from './page';

const ACROSS = 3;
const GAP = 8;
const FRAME = { width: (WIDTH - (ACROSS - 1) * GAP) / ACROSS, height: 123 };
const CAPTION = 22;
/** Sharp in print, and small enough to send by mail. */
const SIDE_PX = 800;

export interface Captioned {
  photo: Photo;
  caption: string;
}

/** Nothing if the file has not arrived or is lost, which must not cost the whole report. */
async function pictureOf(source: Source, { remoteKey }: Photo) {
  if (!remoteKey) return undefined;
  return sharp(photoPath(source, remoteKey, 'full'))
    .resize(SIDE_PX, SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(() => undefined);
}

export async function drawPhotos(pdf: Pdf, source: Source, photos: Captioned[], most: number) {
  if (photos.length === 0) return;
  heading(pdf, 'Photos', most > 0 ? FRAME.height + CAPTION : CAPTION);
  const clock = clockIn(source.timeZone);
  let drawn = 0;
  let top = pdf.y;
  for (const { photo, caption } of photos) {
    const picture = drawn < most && (await pictureOf(source, photo));
    if (!picture) continue;
    const column = drawn++ % ACROSS;
    if (column === 0) top = makeRoom(pdf, FRAME.height + CAPTION);
    const x = LEFT + column * (FRAME.width + GAP);
    pdf.save().roundedRect(x, top, FRAME.width, FRAME.height, CORNER).clip();
    pdf.rect(x, top, FRAME.width, FRAME.height).fill(tones.neutral.tint);
    pdf.image(picture, x, top, {
      fit: [FRAME.width, FRAME.height],
      align: 'center',
      valign: 'center',
    });
    pdf.restore();
    const place = { ...oneLine, x, y: top + FRAME.height + 3, width: FRAME.width };
    write(pdf, { text: listed(caption, clock(photo.takenAt)), style: 'caption' }, place);
    pdf.y = top + FRAME.height + CAPTION;
  }
  if (drawn === photos.length) return;
  const text = `Not in this report: ${countOf(photos.length - drawn, 'photo')}. See the block in Standmark.`;
  write(pdf, { text, style: 'caption' });
}
