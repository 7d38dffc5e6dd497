import { useTranslation } from 'react-i18next';
import type { ProductionKind } from '@standmark/domain';
import { DateInput } from '@components/form/DateField';
import { Input } from '@components/form/TextField';
import { volumeText } from '@components/imports/amounts';
import { SplitRows } from '@components/imports/LogSplit';
import { Banner } from '@components/shared/Banner';
import { Card, Divider } from '@components/shared/Card';
import { Choices, TickRow } from '@components/shared/Choices';
import { Column, Row } from '@components/shared/Layout';
import { ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { formatDay } from '@i18n/format';
import type { DayEntry } from '../hooks/useDayEntries';

function TypedAlready({ typedLogs, actions, action, answer }: DayEntry) {
  const { t } = useTranslation('imports');
  const facts = {
    volume: volumeText(typedLogs.reduce((sum, log) => sum + log.quantity, 0)),
    names: [...new Set(typedLogs.map((log) => log.userName))].join(', '),
  };
  return (
    <>
      <Banner
        tone="warning"
        message={t(actions.includes('replace') ? 'days.typed' : 'days.typedByOther', facts)}
      />
      <Choices
        label={t('days.whatToDo')}
        look="pills"
        options={actions.map((value) => ({ value, label: t(`days.action.${value}`) }))}
        chosen={action}
        onChoose={(chosen) => answer({ action: chosen })}
      />
    </>
  );
}

interface Props {
  kind: ProductionKind;
  entry: DayEntry;
  showsProblems: boolean;
}

export function DayCard({ kind, entry, showsProblems }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const { day, action, typedLogs, replacing, answer } = entry;
  const problems = showsProblems ? entry.problems : undefined;
  const title = day.date ? formatDay(day.date) : t('days.undated');
  const subtitle = t(`items.${kind}`, { count: day.count });
  const hoursHint =
    replacing.length > 0
      ? t('days.hoursAsTyped', { count: replacing.length })
      : t(day.hours ? 'days.hoursEstimated' : 'days.hoursUnknown');
  return (
    <Card testID={`import-${day.date ?? 'undated'}`}>
      <Row>
        <Column grow>
          {typedLogs.length > 0 ? (
            <ListRow title={title} subtitle={subtitle} />
          ) : (
            <TickRow
              label={title}
              hint={subtitle}
              checked={action !== 'skip'}
              onChange={(isTicked) => answer({ action: isTicked ? undefined : 'skip' })}
            />
          )}
        </Column>
        <Text variant="heading">{volumeText(day.m3sob)}</Text>
      </Row>
      {!day.date && (
        <DateInput
          label={t('days.date')}
          hint={t('days.dateHint')}
          error={problems?.date}
          value={entry.date}
          onChange={(date) => answer({ date: date ?? undefined, action: undefined })}
        />
      )}
      {typedLogs.length > 0 && <TypedAlready {...entry} />}
      {action !== 'skip' && (
        <>
          <Input
            label={t('days.hours')}
            aria-label={t('days.hoursOn', { day: title })}
            hint={hoursHint}
            error={problems?.hours}
            unit={t('common:unit.h')}
            inputMode="decimal"
            selectTextOnFocus
            value={entry.hours}
            onChangeText={(hours) => answer({ hours })}
          />
          {day.split.length > 0 && <Divider />}
          <SplitRows split={day.split} />
        </>
      )}
    </Card>
  );
}
