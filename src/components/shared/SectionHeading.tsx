import { StyleSheet } from 'react-native';
import { spacing } from '@theme/tokens';
import { Text } from './Text';

/** Stands on the backdrop, over a run of cards. */
export const SectionHeading = ({ title }: { title: string }) => (
  <Text variant="control" role="heading" aria-level={2} style={styles.heading}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, marginBottom: -spacing.xs },
});
