import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type Period } from '@standmark/domain';
import { DateInput } from '@components/form/DateField';
import { FileRow } from '@components/reports/FileRow';
import { Card, Divided } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { Screen } from '@components/shared/Screen';
import { useActor } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';

const presetNames = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

function presetsOn(today: string): Record<(typeof presetNames)[number], Period> {
  const monthUntil = (end: string) => ({ start: `${end.slice(0, 7)}-01`, end });
  const yearUntil = (end: string) => ({ start: `${end.slice(0, 4)}-01-01`, end });
  return {
    thisMonth: monthUntil(today),
    lastMonth: monthUntil(addDays(monthUntil(today).start, -1)),
    thisYear: yearUntil(today),
    lastYear: yearUntil(addDays(yearUntil(today).start, -1)),
  };
}

export function ExportsScreen() {
  const { t } = useTranslation('reports');
  const { kind } = useActor();
  const today = useToday();
  const presets = presetsOn(today);
  const [period, setPeriod] = useState(presets.thisMonth);
  const { start, end } = period;
  const workbook = (title: string, url: string) => ({
    title,
    file: { url, period, name: `${title} ${start} ${end}`, format: 'xlsx' } as const,
  });
  return (
    <Screen title={t('title')}>
      <Card title={t('workbooks')}>
        <Choices
          look="pills"
          columns={2}
          label={t('period.title')}
          options={presetNames.map((value) => ({
            value,
            label:
              value === 'thisYear' || value === 'lastYear'
                ? presets[value].start.slice(0, 4)
                : t(`period.${value}`),
          }))}
          chosen={presetNames.find(
            (name) => presets[name].start === start && presets[name].end === end,
          )}
          onChoose={(name) => setPeriod(presets[name])}
        />
        <Row top>
          {/* A day chosen past the other end takes that end along. */}
          <DateInput
            grow
            label={t('period.start')}
            value={start}
            onChange={(day) => day && setPeriod({ start: day, end: day > end ? day : end })}
          />
          <DateInput
            grow
            label={t('period.end')}
            value={end}
            onChange={(day) => day && setPeriod({ start: day < start ? day : start, end: day })}
          />
        </Row>
        <Divided>
          <FileRow
            {...workbook(t('workLogs.title'), '/reports/work-logs')}
            hint={t(`workLogs.${kind}`)}
          />
          <FileRow {...workbook(t('quality.title'), '/reports/quality')} hint={t('quality.hint')} />
        </Divided>
      </Card>
      <Card title={t('map.heading')}>
        <Divided>
          <FileRow
            title={t('map.title')}
            hint={t('map.hint')}
            file={{
              url: '/reports/geojson',
              name: `${t('map.title')} ${today}`,
              format: 'geojson',
            }}
          />
        </Divided>
      </Card>
    </Screen>
  );
}
