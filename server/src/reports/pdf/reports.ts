import {
  blockProgress,
  companyKinds,
  isShelved,
  measures,
  plotAverages,
  refusal,
  targetRanges,
  totalAreaHa,
  type Order,
  type Records,
} from '@standmark/domain';
import type { Source } from '../job';
import { sitesIn, type Site } from '../sites';
import { clockIn, countOf, listed, rounded, verdictText, wordFor } from '../wording';
import { drawBlock, verdictTones } from './blockPages';
import { sideInks, tones } from './colours';
import { createPdf, heading, LEFT, WIDTH, write, type Pdf } from './page';
import { amount, measureTerms, targetOf } from './results';
import { drawTable } from './table';

/** At about 100 kB each, these keep a report within what mail carries. */
const MOST_PHOTOS = 120;

const orderName = ({ number }: Order) => (number ? `Order ${number}` : 'Draft order');
const hectares = (areaHa: number) => `${rounded(areaHa, 2)} ha`;
const stateOf = ({ block }: Site) => (isShelved(block) ? 'Shelved' : wordFor(block.state));

function workDone(records: Records, { block }: Site) {
  const stages = { cut: 'm³ cut', roadside: 'm³ at roadside' };
  const units = { m3: 'm³', ha: 'ha treated', seedlings: 'seedlings' };
  return blockProgress(records, block)
    .filter(({ logged }) => logged > 0)
    .map(
      ({ logged, unit, stage }) => `${rounded(logged, 1)} ${stage ? stages[stage] : units[unit]}`,
    );
}

function drawTitle(pdf: Pdf, above: string, title: string, below: string) {
  write(pdf, { text: above, style: 'strong', ink: tones.green.ink });
  write(pdf, { text: title, style: 'title' });
  write(pdf, { text: below });
  pdf.y += 12;
}

function drawBlockTitle(pdf: Pdf, records: Records, site: Site) {
  const { block, order } = site;
  const facts = [wordFor(order.workType), hectares(block.areaHa), stateOf(site)];
  const above = listed('Quality report', orderName(order));
  drawTitle(pdf, above, block.name, listed(...facts, ...workDone(records, site)));
}

function drawParties(pdf: Pdf, records: Records, order: Order) {
  const top = pdf.y;
  const bottoms = companyKinds.map((side, index) => {
    const company = records.get('company', order[`${side}Id`]);
    const column = { x: LEFT + (index * WIDTH) / 2, width: WIDTH / 2 - 12 };
    const details = listed(
      company?.businessId && `Business ID ${company.businessId}`,
      company?.country,
    );
    write(pdf, { text: wordFor(side), style: 'label', ink: sideInks[side] }, { ...column, y: top });
    write(pdf, { text: company?.name ?? '', style: 'heading' }, column);
    write(pdf, { text: details, style: 'caption' }, column);
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms) + 12;
}

function drawSummary(pdf: Pdf, order: Order, sites: Site[]) {
  const ranges = targetRanges(order.targets);
  const targets = measures.map((measure) => {
    const target = targetOf(measure, ranges[measure]);
    return target && `${measureTerms[measure].name} ${target}`;
  });
  heading(pdf, 'Targets');
  write(pdf, { text: listed(...targets) || 'The order sets no targets.' });
  if (order.notes) heading(pdf, 'Notes');
  write(pdf, { text: order.notes });

  const rows = sites.map((site) => ({
    ...site,
    means: site.counted.length > 0 ? plotAverages(site.counted) : undefined,
  }));
  const figure = { weight: 2, align: 'right' } as const;
  heading(pdf, 'Blocks');
  drawTable(pdf, rows, [
    { title: 'Block', weight: 5, cell: ({ block }) => ({ text: block.name, style: 'strong' }) },
    {
      title: 'Verdict or state',
      weight: 4.5,
      cell: (site) => {
        const verdict = site.assessment?.verdict;
        if (!verdict) return stateOf(site);
        return { text: verdictText(verdict), style: 'strong', ink: verdictTones[verdict].ink };
      },
    },
    { ...figure, title: 'Area', cell: ({ block }) => hectares(block.areaHa) },
    { ...figure, title: 'Plots', weight: 1.5, cell: ({ counted }) => counted.length },
    { ...figure, title: 'Stems/ha', cell: ({ means }) => means && Math.round(means.avgStemsPerHa) },
    {
      ...figure,
      title: 'Damage',
      cell: ({ means }) => (means?.avgStemsPerHa ? amount('damage', means.damagePct) : undefined),
    },
    {
      ...figure,
      title: 'Strip road',
      cell: ({ means }) => means?.avgStripRoadM && amount('stripRoad', means.avgStripRoadM),
    },
  ]);
}

function drawMethod(pdf: Pdf) {
  heading(pdf, 'How to read the results', 36);
  const text =
    'Plots are a sample, so each result has a 90 % interval: the range in which the whole block’s value most likely lies. A result is within or outside its target when its whole interval is, and otherwise too close to call. Both sides’ plots count. The verdict is the assessor’s own judgement.';
  write(pdf, { text, style: 'caption' });
}

function startReport({ actor, now, timeZone }: Source, subject: string) {
  const made = `Made in Standmark on ${clockIn(timeZone)(now)} (${timeZone}) by ${actor.name}`;
  return createPdf(`Quality report: ${subject}`, listed(made, subject));
}

export async function blockReport(source: Source, blockId: string) {
  const site = sitesIn(source.records).find(({ block }) => block.id === blockId);
  if (!site) throw refusal('not_found');
  const { pdf, finish } = startReport(source, site.block.name);
  drawBlockTitle(pdf, source.records, site);
  drawParties(pdf, source.records, site.order);
  await drawBlock(pdf, source, site, MOST_PHOTOS);
  drawMethod(pdf);
  return finish();
}

export async function orderReport(source: Source, orderId: string) {
  const { records } = source;
  const order = records.get('order', orderId);
  if (!order) throw refusal('not_found');
  const sites = sitesIn(records);
  const { pdf, startPart, finish } = startReport(source, orderName(order));
  const facts = listed(
    wordFor(order.workType),
    countOf(sites.length, 'block'),
    hectares(totalAreaHa(sites.map(({ block }) => block))),
    `Due ${order.dueDate}`,
    wordFor(order.status),
  );
  drawTitle(pdf, 'Quality report', orderName(order), facts);
  drawParties(pdf, records, order);
  drawSummary(pdf, order, sites);
  drawMethod(pdf);

  const withPhotos = new Set(records.all('photo').map(({ blockId }) => blockId)).size;
  for (const site of sites) {
    startPart(site.block.name);
    drawBlockTitle(pdf, records, site);
    await drawBlock(pdf, source, site, Math.floor(MOST_PHOTOS / withPhotos));
  }
  return finish();
}
