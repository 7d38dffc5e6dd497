import { View } from 'react-native';
import { Divided } from '@components/shared/Card';
import { Icon } from '@components/shared/Icon';
import { ListRow } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';

interface Props {
  label: string;
  options: { title: string; subtitle: string }[];
  chosen: number | undefined;
  onChoose: (index: number) => void;
}

/** One of several things named by a file. Such names are too long for tiles. */
export function OptionRows({ label, options, chosen, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Divided>
        {options.map((option, index) => (
          <Tappable
            key={index}
            role="radio"
            aria-checked={index === chosen}
            onPress={() => onChoose(index)}
          >
            <ListRow
              {...option}
              aside={
                index === chosen ? (
                  <Icon name="check-circle" size={24} ink="accent" />
                ) : (
                  <Icon name="circle" size={24} ink="secondary" />
                )
              }
            />
          </Tappable>
        ))}
      </Divided>
    </View>
  );
}
