import { NavigationContext } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { useContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useIsWide } from '@hooks/useIsWide';
import { colors, radii, sizes, spacing } from '@theme/tokens';
import { IconButton } from './Button';
import { GestureRoot } from './GestureRoot';
import { AboveKeyboard } from './Keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A wider dialog, for a picture or a map. */
  large?: boolean;
  children?: ReactNode;
}

const useSheets = create<{ open: Record<string, Props> }>(() => ({ open: {} }));

/**
 * A bottom sheet, or a dialog on a wide screen, shown for as long as it is mounted. Its content
 * renders in `SheetHost`, outside the screen's React context.
 */
export function Sheet(props: Props) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const { onClose } = props;
  // A browser's Back can leave the screen while it stays mounted.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  useLayoutEffect(() => useSheets.setState(({ open }) => ({ open: { ...open, [id]: props } })));
  useLayoutEffect(
    () => () => useSheets.setState(({ open: { [id]: _closed, ...open } }) => ({ open })),
    [id],
  );
  return null;
}

function Layer({
  title,
  onClose,
  footer,
  large,
  children,
  isCovered,
}: Props & { isCovered: boolean }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.layer, isWide && styles.centred, isCovered && styles.covered]}>
      <View
        style={[
          styles.panel,
          isWide ? styles.dialog : { paddingBottom: bottom },
          large && isWide && styles.large,
        ]}
      >
        <Row spread style={styles.head}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <IconButton kind="inset" icon="x" label={t('action.close')} onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.content}>
            {footer}
          </Column>
        ) : null}
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </AboveKeyboard>
  );
}

/** The app's only Modal. A sheet opened from a sheet is a layer in it, since native modals nest badly. */
export function SheetHost() {
  const sheets = Object.entries(useSheets(({ open }) => open));
  const top = sheets.at(-1)?.[1];
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.title}
      onRequestClose={top.onClose}
    >
      <GestureRoot style={styles.scrim}>
        <BlurView intensity={8} tint="dark" style={StyleSheet.absoluteFill} />
        {sheets.map(([id, sheet]) => (
          <Layer key={id} {...sheet} isCovered={sheet !== top} />
        ))}
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  covered: { display: 'none' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.readable,
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  dialog: { maxWidth: sizes.dialog, borderRadius: radii.card },
  large: { width: '90%', maxWidth: 1100 },
  head: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
});
