import type { ReactNode, Ref } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Column } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';

export interface FieldLook {
  label: string;
  hint?: string;
  optional?: boolean;
  /** Shares a `Row` with other fields. */
  grow?: boolean;
}

/** Ties a field to a value of a `useEntryForm`. */
export interface Bound<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>;
  name: Path<Fields>;
}

/** A label over a control, with its hint or its error under it. */
export function Field({
  label,
  hint,
  optional,
  grow,
  error,
  ref,
  children,
}: FieldLook & { error?: string; ref?: Ref<View>; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column ref={ref} gap="xs" grow={grow}>
      <Text variant="label" ink="secondary">
        {label}
        {optional && <Text variant="caption"> · {t('optional')}</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" ink="danger">
          {ruleText(error)}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}
