import { StyleSheet } from 'react-native';
import { Text } from '@components/shared/Text';
import { radii, spacing, tones } from '@theme/tokens';

/** An invite or link code, large enough to read out. */
export const Code = ({ code }: { code: string }) => (
  <Text
    selectable
    testID="code"
    variant="title"
    ink="accent"
    maxFontSizeMultiplier={1}
    style={styles.code}
  >
    {code}
  </Text>
);

const styles = StyleSheet.create({
  code: {
    textAlign: 'center',
    letterSpacing: 4,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: tones.accent.tint,
  },
});
