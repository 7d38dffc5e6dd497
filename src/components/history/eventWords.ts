import type { EventKind, HistoryEvent, Records } from '@standmark/domain';
import { dotted } from '@components/shared/ListRow';
import { news } from '@i18n/en';
import { formatNumber, formatPeriod } from '@i18n/format';
import { i18n } from '@i18n/index';
import { blockStateLooks, orderStatusLooks, verdictLooks, type Look } from '@theme/looks';

const looks: Record<EventKind, Look> = {
  order_sent: { icon: 'inbox', tone: 'info' },
  order_recorded: { icon: 'phone', tone: 'info' },
  order_accepted: verdictLooks.accepted,
  order_rejected: orderStatusLooks.rejected,
  order_completed: { icon: 'flag', tone: 'accent' },
  assigned: blockStateLooks.assigned,
  moved: { icon: 'move', tone: 'info' },
  unassigned: { icon: 'minus-circle', tone: 'neutral' },
  block_started: blockStateLooks.in_progress,
  block_done: blockStateLooks.done,
  block_shelved: { icon: 'pause-circle', tone: 'neutral' },
  block_unshelved: { icon: 'play-circle', tone: 'info' },
  plot_edited: { icon: 'edit-2', tone: 'warning' },
  plot_deleted: { icon: 'trash-2', tone: 'danger' },
  assessed: blockStateLooks.assessed,
  rework_ordered: { icon: 'rotate-ccw', tone: 'warning' },
};

export const eventLook = ({ kind, detail }: HistoryEvent) =>
  detail?.verdict ? verdictLooks[detail.verdict] : looks[kind];

/** One block's name, or the number of several. */
export function blocksLabel(records: Records, blockIds: ReadonlySet<string>) {
  const [first] = blockIds;
  return blockIds.size > 1
    ? i18n.t('blocks', { count: blockIds.size })
    : records.get('block', first)?.name;
}

type Figures = Record<string, number>;
const plotFigures = Object.keys(news.figure) as (keyof typeof news.figure)[];
/** Enough for a coordinate. */
const FIGURE_DECIMALS = 6;

const figureText = (value?: number) =>
  value === undefined ? '–' : formatNumber(value, FIGURE_DECIMALS);

/** What an edit changed in a plot, or all that a deleted plot held. */
const plotChanges = (before: Figures = {}, after?: Figures) =>
  plotFigures
    .filter((name) => before[name] !== after?.[name])
    .map((name) => {
      const values = after ? [before[name], after[name]] : [before[name]];
      return i18n.t(`figure.${name}`, { ns: 'news', value: values.map(figureText).join(' → ') });
    });

export function eventDetail({ detail = {} }: HistoryEvent) {
  const { resourceName, start, end, verdict, reason, before, after } = detail;
  return dotted(
    resourceName,
    start && end && formatPeriod({ start, end }),
    verdict && i18n.t(`verdict.${verdict}`),
    reason,
    ...plotChanges(before, after),
  );
}
