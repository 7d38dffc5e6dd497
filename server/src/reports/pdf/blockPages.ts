import { isFarOutside, type ListedPlot, type Records } from '@standmark/domain';
import type { Source } from '../job';
import type { Site } from '../sites';
import { clockIn, countOf, listed, rounded, verdictText, wordFor } from '../wording';
import { drawMap, type Pin } from './map';
import { sideInks, tones } from './colours';
import {
  CORNER,
  heading,
  heightOf,
  LEFT,
  makeRoom,
  WIDTH,
  write,
  type Pdf,
  type Phrase,
} from './page';
import { drawPhotos } from './photos';
import { drawResults } from './results';
import { drawTable } from './table';

export const verdictTones = {
  accepted: tones.green,
  accepted_remarks: tones.amber,
  rejected: tones.red,
};

type Clock = ReturnType<typeof clockIn>;

const PADDING = 11;
/** A longer comment goes under the verdict's box, where it can run over pages. */
const TALLEST_BOXED_COMMENT = 120;

function drawVerdict(pdf: Pdf, { assessment }: Site, clock: Clock) {
  const { ink, tint } = assessment ? verdictTones[assessment.verdict] : tones.neutral;
  const inside = { x: LEFT + PADDING, width: WIDTH - 2 * PADDING };
  const comment = { text: assessment?.comment ?? '' };
  const isBoxed = heightOf(pdf, comment, inside.width) <= TALLEST_BOXED_COMMENT;
  const phrases: Phrase[] = assessment
    ? [
        { text: verdictText(assessment.verdict), style: 'heading', ink },
        ...(isBoxed ? [comment] : []),
        {
          text: `Assessed by ${assessment.byUserName} on ${clock(assessment.createdAt)}, from ${countOf(assessment.plotCount, 'plot')}`,
          style: 'caption',
        },
      ]
    : [{ text: 'Not assessed', style: 'heading', ink }];
  const height = phrases.reduce(
    (total, each) => total + heightOf(pdf, each, inside.width),
    2 * PADDING,
  );
  const top = makeRoom(pdf, height);
  pdf.roundedRect(LEFT, top, WIDTH, height, CORNER).fill(tint);
  pdf.y = top + PADDING;
  for (const phrase of phrases) write(pdf, phrase, inside);
  pdf.y = top + height;
  if (!isBoxed) write(pdf, comment, { y: pdf.y + PADDING });
  pdf.y += PADDING;
}

function drawPlots(pdf: Pdf, records: Records, { block, plots }: Site, clock: Clock) {
  const deleted = records
    .where('event', 'blockId', block.id)
    .filter(({ kind }) => kind === 'plot_deleted').length;
  if (plots.length + deleted === 0) return;
  const figure = (title: string, weight: number, cell: (plot: ListedPlot) => number | undefined) =>
    ({ title, weight, cell, align: 'right' }) as const;
  heading(pdf, 'Plots', 200);
  drawTable(
    pdf,
    plots,
    [
      {
        title: 'No.',
        weight: 3,
        cell: ({ number, side }) => ({
          text: String(number),
          style: 'strong',
          ink: sideInks[side],
        }),
      },
      { title: 'Side', weight: 6, cell: ({ side }) => wordFor(side) },
      { title: 'Measured', weight: 9.5, cell: ({ createdAt }) => clock(createdAt) },
      figure('Radius m', 5, (plot) => rounded(plot.radiusM, 2)),
      figure('Stems', 4.5, (plot) => plot.stemCount),
      figure('Stems/ha', 5.5, (plot) => Math.round(plot.stemsPerHa)),
      figure('Damaged', 5.5, (plot) => plot.damagedStems),
      figure('Height m', 5.5, (plot) => rounded(plot.meanHeightM, 2)),
      figure('Strip road m', 6.5, (plot) => plot.stripRoadWidthM),
    ],
    (plot) => {
      const facts = listed(
        plot.userName,
        `${plot.lat.toFixed(5)}, ${plot.lng.toFixed(5)}`,
        plot.accuracyM === undefined ? 'position typed' : `GPS ±${Math.round(plot.accuracyM)} m`,
        isFarOutside(block, plot) && 'outside the block',
        plot.revision > 0 && 'edited',
        plot.isLate && 'after the assessment, not counted',
      );
      return `${facts}\n${plot.notes}`.trim();
    },
  );
  if (deleted === 0) return;
  const text = `${countOf(deleted, 'plot')} deleted. The order’s history has the values.`;
  write(pdf, { text, style: 'caption' }, { y: pdf.y + 5 });
}

/** A, B … Z, AA: notes take letters, since plots have the numbers. */
const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A report is for handing over, so even the caller's own internal notes stay out. */
const sharedNotes = (records: Records, blockId: string) =>
  records
    .where('note', 'blockId', blockId)
    .filter((note) => !note.internal)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((note, index) => ({ ...note, label: letterOf(index) }));

function drawNotes(pdf: Pdf, notes: ReturnType<typeof sharedNotes>, clock: Clock) {
  if (notes.length > 0) heading(pdf, 'Site notes');
  for (const { label, kind, text, userName, createdAt } of notes) {
    makeRoom(pdf, 40);
    write(pdf, {
      text: listed(label, wordFor(kind ?? 'note')),
      style: 'strong',
      ink: tones.amber.ink,
    });
    write(pdf, { text });
    write(pdf, { text: listed(userName, clock(createdAt)), style: 'caption' });
    pdf.y += 6;
  }
}

/** All that a report says of one block, from the cursor on. */
export async function drawBlock(pdf: Pdf, source: Source, site: Site, mostPhotos: number) {
  const { records } = source;
  const { block, plots } = site;
  const clock = clockIn(source.timeZone);
  const notes = sharedNotes(records, block.id);
  const plotPins = plots.map(({ lat, lng, number, side, isLate }): Pin => ({
    lat,
    lng,
    label: String(number),
    ink: sideInks[side],
    look: isLate ? 'latePlot' : 'plot',
  }));
  const notePins = notes.flatMap(({ lat, lng, label }): Pin[] =>
    lat === undefined || lng === undefined
      ? []
      : [{ lat, lng, label, ink: tones.amber.ink, look: 'note' }],
  );
  const photosOf = ({ photoIds }: { photoIds: string[] }, caption: string) =>
    photoIds.flatMap((id) => records.get('photo', id) ?? []).map((photo) => ({ photo, caption }));
  const photos = [
    ...plots.flatMap((plot) => photosOf(plot, `Plot ${plot.number}`)),
    ...notes.flatMap((note) => photosOf(note, `Note ${note.label}`)),
    ...records.where('workLog', 'blockId', block.id).flatMap((log) => photosOf(log, 'Work log')),
  ];

  drawVerdict(pdf, site, clock);
  drawMap(pdf, block, [...plotPins, ...notePins]);
  drawResults(pdf, site);
  drawPlots(pdf, records, site, clock);
  drawNotes(pdf, notes, clock);
  await drawPhotos(pdf, source, photos, mostPhotos);
}
