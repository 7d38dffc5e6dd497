import {
  centreOf,
  companyKinds,
  metresOutside,
  planeAt,
  ringsOf,
  scaleBarM,
  type Block,
  type LatLng,
} from '@standmark/domain';
import { wordFor } from '../wording';
import { inks, sideInks, tones } from './colours';
import { CORNER, LEFT, makeRoom, oneLine, WIDTH, write, type Pdf } from './page';

const HEIGHT = 236;
const INSET = 18;
const KEY_WIDTH = 112;
const PIN = 7;
/** A pin farther off, such as a mistyped position, would shrink the block to a dot. */
const FARTHEST_PIN_M = 300;

export interface Pin extends LatLng {
  label: string;
  ink: string;
  /** Plots are round, and hollow if they came after the assessment. Notes are square. */
  look: 'plot' | 'latePlot' | 'note';
}

function drawPin(pdf: Pdf, x: number, y: number, { label, ink, look }: Omit<Pin, keyof LatLng>) {
  const [fill, edge] = look === 'latePlot' ? [inks.paper, ink] : [ink, inks.paper];
  if (look === 'note') pdf.roundedRect(x - PIN, y - PIN, 2 * PIN, 2 * PIN, 3);
  else pdf.circle(x, y, PIN);
  pdf.lineWidth(1).fillAndStroke(fill, edge);
  const place = { ...oneLine, x: x - 15, y: y - 4.5, width: 30, align: 'center' } as const;
  write(pdf, { text: label, style: 'label', ink: edge }, place);
}

/** Fits the places into the map's frame, north up. */
function projection(block: Block, places: LatLng[], top: number) {
  const { toXY } = planeAt(centreOf(block));
  const extent = (axis: 'x' | 'y') => {
    const values = places.map((place) => toXY(place)[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, metres: most - least };
  };
  const [across, up] = [extent('x'), extent('y')];
  const width = WIDTH - KEY_WIDTH;
  const scale = Math.min((width - 2 * INSET) / across.metres, (HEIGHT - 2 * INSET) / up.metres);
  const project = (place: LatLng): [number, number] => [
    LEFT + width / 2 + (toXY(place).x - across.middle) * scale,
    top + HEIGHT / 2 - (toXY(place).y - up.middle) * scale,
  ];
  return { scale, project };
}

function drawKey(pdf: Pdf, pins: Pin[], top: number, scale: number) {
  const x = LEFT + WIDTH - KEY_WIDTH;
  const caption = (text: string, left: number, y: number) =>
    write(pdf, { text, style: 'caption' }, { ...oneLine, x: left, y, width: KEY_WIDTH });
  const entries = [
    ...companyKinds.map(
      (side) => ({ text: `${wordFor(side)}’s plot`, ink: sideInks[side], look: 'plot' }) as const,
    ),
    { text: 'After assessment', ink: tones.neutral.ink, look: 'latePlot' } as const,
    { text: 'Site note', ink: tones.amber.ink, look: 'note' } as const,
  ].filter(({ look }) => pins.some((pin) => pin.look === look));
  for (const [index, entry] of entries.entries()) {
    const y = top + INSET + PIN + index * 19;
    drawPin(pdf, x + PIN, y, { ...entry, label: '' });
    caption(entry.text, x + 2 * PIN + 5, y - 5);
  }

  const metres = scaleBarM((KEY_WIDTH - 3 * INSET) / scale);
  const base = top + HEIGHT - INSET;
  pdf.rect(x, base - 2, metres * scale, 2).fill(inks.secondary);
  caption(`${metres} m`, x, base - 14);
  const north = LEFT + WIDTH - INSET - 4;
  pdf.polygon([north, base - 14], [north + 5, base], [north, base - 4], [north - 5, base]);
  pdf.fill(inks.secondary);
  caption('N', north - 3, base - 26);
}

export function drawMap(pdf: Pdf, block: Block, pins: Pin[]) {
  const top = makeRoom(pdf, HEIGHT);
  const near = pins.filter((pin) => metresOutside(block, pin) <= FARTHEST_PIN_M);
  const { scale, project } = projection(block, [...block.boundary, ...near], top);
  pdf.roundedRect(LEFT, top, WIDTH, HEIGHT, CORNER).fill(tones.neutral.tint);
  for (const ring of ringsOf(block)) pdf.polygon(...ring.map(project));
  pdf.lineWidth(1.25).lineJoin('round');
  pdf.fillAndStroke(tones.green.tint, tones.green.ink, 'even-odd');
  for (const pin of near) drawPin(pdf, ...project(pin), pin);
  drawKey(pdf, near, top, scale);
  pdf.y = top + HEIGHT;
  const far = pins.filter((pin) => !near.includes(pin)).map(({ label }) => label);
  if (far.length === 0) return;
  const text = `Too far from the block to show: ${far.join(', ')}.`;
  write(pdf, { text, style: 'caption' }, { y: pdf.y + 4 });
}
