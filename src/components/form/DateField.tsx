import { useState, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/shared/Button';
import { Icon } from '@components/shared/Icon';
import { Loaded } from '@components/shared/Loaded';
import { Sheet } from '@components/shared/Sheet';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { formatDay } from '@i18n/format';
import { lazyPart } from '@services/lazyPart';
import { spacing } from '@theme/tokens';
import { Field, type Bound, type FieldLook } from './Field';
import { useRevealingRef } from './formContext';
import { boxStyles } from './TextField';

// The calendar is large, and few screens need it.
const calendar = lazyPart(() => import('./MonthCalendar'));

interface Props extends FieldLook {
  value: string | null | undefined;
  onChange: (day: string | null) => void;
  error?: string;
  ref?: Ref<View>;
}

/** A day, chosen from a calendar, outside a form. An optional one can be cleared. */
export function DateInput({ value, onChange, ...frame }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? formatDay(value) : t('chooseDate');
  function choose(day: string | null) {
    setOpen(false);
    onChange(day);
  }
  return (
    <Field {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[boxStyles.box, frame.error !== undefined && boxStyles.invalid, styles.opener]}
      >
        <Icon name="calendar" size={18} ink="secondary" />
        <Text
          variant={value ? 'control' : 'body'}
          ink={value ? 'primary' : 'secondary'}
          numberOfLines={1}
        >
          {shown}
        </Text>
      </Tappable>
      {isOpen && (
        <Sheet
          title={frame.label}
          onClose={() => setOpen(false)}
          footer={
            frame.optional && (
              <Button kind="secondary" label={t('action.clear')} onPress={() => choose(null)} />
            )
          }
        >
          <View style={styles.calendar}>
            <Loaded part={calendar}>
              {({ MonthCalendar }) => (
                <MonthCalendar chosen={value ?? undefined} onChoose={choose} />
              )}
            </Loaded>
          </View>
        </Sheet>
      )}
    </Field>
  );
}

export function DateField<Fields extends FieldValues, Output>({
  control,
  name,
  onChosen,
  ...frame
}: Bound<Fields, Output> & FieldLook & { onChosen?: Props['onChange'] }) {
  const { field, fieldState } = useController({ control, name });
  const ref = useRevealingRef(field.ref);
  return (
    <DateInput
      ref={ref}
      {...frame}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(day) => {
        field.onChange(day);
        onChosen?.(day);
      }}
    />
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  calendar: { minHeight: 400 },
});
