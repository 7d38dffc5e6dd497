import { useState, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { colors, fonts, radii, sizes, spacing, textStyles } from '@theme/tokens';
import { useSubmitOnEnter } from './formContext';
import { Field, type Bound, type FieldLook } from './Field';

interface InputProps extends FieldLook, TextInputProps {
  unit?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled text box outside a form. */
export function Input({ label, hint, optional, grow, unit, error, ...input }: InputProps) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, optional, grow, error }}>
      <Row
        gap="none"
        style={[
          boxStyles.box,
          error !== undefined && boxStyles.invalid,
          isFocused && boxStyles.focused,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.textSecondary}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {unit !== undefined && (
          <Text variant="caption" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
    </Field>
  );
}

export function TextField<Fields extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Bound<Fields, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const submit = useSubmitOnEnter();
  return (
    <Input
      onSubmitEditing={props.multiline ? undefined : submit}
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

// Only iOS's punctuation keypad and a browser's full one are sure to have a minus sign.
const signedKeypad = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: {},
});
const keypads = {
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  signed: signedKeypad,
} as const;

export function NumberField<Fields extends FieldValues, Output>({
  keypad = 'decimal',
  ...props
}: Bound<Fields, Output> & InputProps & { keypad?: keyof typeof keypads }) {
  return (
    <TextField
      autoCorrect={false}
      // On the web the selection comes late, and would swallow a quickly typed first digit.
      selectTextOnFocus={Platform.OS !== 'web'}
      {...keypads[keypad]}
      {...props}
      style={[styles.number, props.style]}
    />
  );
}

/** For an invite or link code, which is all that its form holds. */
export function CodeField<Fields extends FieldValues, Output>(
  props: Bound<Fields, Output> & InputProps,
) {
  return <TextField autoFocus autoCapitalize="characters" autoCorrect={false} {...props} />;
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.target + spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  // The box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.control.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * sizes.target, textAlignVertical: 'top' },
  number: { fontFamily: fonts.semiBold },
  unit: { flexShrink: 0, paddingRight: spacing.md },
});
