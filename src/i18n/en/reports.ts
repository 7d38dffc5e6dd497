export const reports = {
  title: 'Exports',
  report: {
    title: 'PDF report',
    block: 'Map, results, plots, photos and verdict',
    order: 'A summary, and every block’s results',
    fileName: 'Quality report {{subject}}',
  },
  period: {
    title: 'Period',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    start: 'From',
    end: 'To',
  },
  workbooks: 'Excel workbooks',
  workLogs: {
    title: 'Work logs',
    contractor: 'With totals by customer, resource and person, for invoices and pay',
    customer: 'Logged quantities, with totals by contractor, resource and person',
  },
  quality: { title: 'Plots and assessments', hint: 'Every measurement and verdict of the period' },
  map: {
    heading: 'Map data',
    title: 'Blocks and plots',
    hint: 'GeoJSON for a map program, from all dates',
  },
  making: 'Making the file…',
  saved: 'Saved as {{name}}',
  savedWithout_one: 'Saved as {{name}}. It lacks {{count}} change that this device has not sent.',
  savedWithout_other:
    'Saved as {{name}}. It lacks {{count}} changes that this device has not sent.',
} as const;
