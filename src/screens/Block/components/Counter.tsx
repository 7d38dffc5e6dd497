import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { readNumber } from '@standmark/domain';
import { IconButton } from '@components/shared/Button';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';
import { colors, radii, sizes, spacing, textStyles } from '@theme/tokens';

const counts = ['stemCount', 'damagedStems'] as const;
type Count = (typeof counts)[number];

/** A count of the surrounding form, to tap up with a glove on or to type. */
export function Counter({ name, isMain }: { name: Count; isMain?: boolean }) {
  const { t } = useTranslation('plot');
  const { control, getValues } = useFormContext<Partial<Record<Count, string>>>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: [...counts] } });
  const label = t(name);

  function step(by: number) {
    const count = readNumber(getValues(name) ?? '');
    onChange(String(Math.max(0, (count.problem ? 0 : Math.round(count.value)) + by)));
  }

  return (
    <Column gap="xs">
      <Row wrap>
        <Column grow style={styles.label}>
          <Text variant="control">{label}</Text>
        </Column>
        <Row>
          <IconButton
            kind="inset"
            icon="minus"
            size={sizes.countingTarget}
            label={t('fewer', { label })}
            onPress={() => step(-1)}
          />
          <TextInput
            ref={ref}
            aria-label={label}
            aria-invalid={error !== undefined}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[styles.count, error && styles.invalid]}
          />
          <IconButton
            kind={isMain ? 'primary' : 'inset'}
            icon="plus"
            size={sizes.countingTarget}
            label={t('more', { label })}
            onPress={() => step(1)}
          />
        </Row>
      </Row>
      {error?.message !== undefined && (
        <Text role="alert" variant="label" ink="danger">
          {ruleText(error.message)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the buttons go under the label, which would otherwise break mid-word.
  label: { minWidth: 80 },
  count: {
    width: sizes.countingTarget + spacing.lg,
    height: sizes.countingTarget,
    padding: 0,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.line,
    color: colors.text,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
});
