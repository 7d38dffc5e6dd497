import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { IconButton } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useToday } from '@hooks/useToday';
import { languageTag, weekdayNames } from '@i18n/format';
import { localDay } from '@sync/localView';
import { colors, radii, sizes, tones } from '@theme/tokens';

const spell = (day: string, options: Intl.DateTimeFormatOptions) =>
  parseISO(day).toLocaleDateString(languageTag, options);

function Weekdays() {
  return (
    <Row gap="none">
      {weekdayNames().map(({ value, label }) => (
        <Text key={value} variant="caption" style={styles.weekday}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

function Day({
  date,
  state,
  marking,
  onPress,
}: {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}) {
  if (!date) return null;
  return (
    <Tappable
      testID={`day-${date.dateString}`}
      aria-label={spell(date.dateString, { dateStyle: 'full' })}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, marking?.selected && styles.chosen]}
    >
      <Text variant="strong" ink={marking?.selected ? 'inverse' : 'primary'}>
        {date.day}
      </Text>
    </Tappable>
  );
}

export function MonthCalendar({
  chosen,
  onChoose,
}: {
  chosen?: string;
  onChoose: (day: string) => void;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(chosen ?? today);
  const turn = (months: number) => setMonth(localDay(addMonths(parseISO(month), months)));
  return (
    <>
      <Row spread>
        <IconButton
          kind="quiet"
          icon="chevron-left"
          label={t('previousMonth')}
          onPress={() => turn(-1)}
        />
        <Text variant="control" aria-live="polite">
          {spell(month, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          kind="quiet"
          icon="chevron-right"
          label={t('nextMonth')}
          onPress={() => turn(1)}
        />
      </Row>
      <Calendar
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={Day}
        markedDates={chosen ? { [chosen]: { selected: true } } : undefined}
        onDayPress={({ dateString }) => onChoose(dateString)}
        theme={{ weekVerticalMargin: 2 }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    width: '100%',
    maxWidth: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: tones.accent.tint },
  chosen: { backgroundColor: colors.accent },
});
