import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import type { Choice } from '@components/shared/Choices';
import { Icon } from '@components/shared/Icon';
import { Row } from '@components/shared/Layout';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { colors, radii, sizes, spacing } from '@theme/tokens';

interface Props<Value> {
  label: string;
  options: readonly Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** A `switch` has a few options in one pill; a `rail` has a pill for each, and scrolls. */
  look: 'switch' | 'rail';
}

/** Chooses what is shown. */
export function PillTabs<Value extends string>(props: Props<Value>) {
  const { label, options, chosen, onChoose, look } = props;
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  // The choice may be remembered from last time, and lie far along the rail.
  function reveal(pill: LayoutRectangle) {
    if (pill.x + pill.width > width)
      scroller.current?.scrollTo({ x: pill.x - sizes.target, animated: false });
  }
  const group = (
    <Row role="radiogroup" aria-label={label} style={styles[look]}>
      {options.map(({ value, label: name, icon }) => {
        const ink = value === chosen ? 'inverse' : 'primary';
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
            onLayout={({ nativeEvent }) => value === chosen && reveal(nativeEvent.layout)}
            style={[
              styles.pill,
              look === 'rail' && styles.apart,
              value === chosen && styles.chosen,
            ]}
          >
            {icon && <Icon name={icon} size={16} ink={ink} />}
            <Text variant="strong" ink={ink} numberOfLines={1}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
  return look === 'switch' ? (
    group
  ) : (
    <ScrollView ref={scroller} horizontal style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switch: { gap: 0, borderRadius: radii.pill, backgroundColor: colors.inset },
  rail: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scroller: { flexGrow: 0, flexShrink: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 280,
    minHeight: sizes.target,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
  },
  apart: { backgroundColor: colors.surface },
  chosen: { backgroundColor: colors.accent },
});
