import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '@theme/tokens';
import { unlayered } from '@theme/unlayered';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'testID'> {
  title?: string;
  /** Shown opposite the title, such as a badge. */
  aside?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
}

export function Card({ title, aside, onPress, selected, style, children, testID }: Props) {
  const frame = { testID, style: [styles.card, selected && styles.selected, style] };
  const content = (
    <>
      {title !== undefined && (
        <Row spread>
          <Text
            variant="strong"
            role={onPress ? undefined : 'heading'}
            aria-level={onPress ? undefined : 2}
          >
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...frame} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

export const Divider = () => <View style={styles.divider} />;

/** Its children, with a line between each two. */
export function Divided({ children }: { children: ReactNode }) {
  return (
    <View style={styles.divided}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
  card: {
    ...unlayered,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: BORDER,
    borderColor: colors.surface,
    padding: spacing.lg - BORDER,
    gap: spacing.md,
    ...shadows.card,
  },
  selected: { borderColor: colors.accent },
  divider: { ...unlayered, height: 1, backgroundColor: colors.line },
  divided: { ...unlayered, marginVertical: -spacing.sm },
});
