import { useController, type FieldValues } from 'react-hook-form';
import { Choices, toggled, type ChoicesProps } from '@components/shared/Choices';
import { Field, type Bound, type FieldLook } from './Field';
import { useRevealingRef } from './formContext';

type Props<Value> = FieldLook &
  Pick<ChoicesProps<Value>, 'options' | 'look' | 'columns'> & {
    multiple?: boolean;
    onChosen?: (value: Value) => void;
  };

export function ChoiceField<Fields extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  options,
  look,
  columns,
  multiple,
  onChosen,
  ...frame
}: Bound<Fields, Output> & Props<Value>) {
  const { field, fieldState } = useController({ control, name });
  const ref = useRevealingRef(field.ref);
  const list: Value[] = field.value ?? [];
  function choose(value: Value) {
    field.onChange(multiple ? toggled(list, value) : value);
    onChosen?.(value);
  }
  return (
    <Field {...frame} ref={ref} error={fieldState.error?.message}>
      <Choices<Value>
        label={frame.label}
        options={options}
        look={look}
        columns={columns}
        chosen={multiple ? list : field.value}
        onChoose={choose}
      />
    </Field>
  );
}
