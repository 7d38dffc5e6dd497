import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '@hooks/useBackKey';
import { useFocusOnOpening } from '@hooks/useFocusOnOpening';
import { usePageTitle } from '@hooks/usePageTitle';
import { usePane } from '@hooks/usePane';
import { go } from '@services/navigator';
import { sizes, spacing } from '@theme/tokens';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { AboveKeyboard, FieldScroll } from './Keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and no way back. */
  isRoot?: boolean;
  onBack?: () => void;
  /** At the header's end. */
  actions?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  /** False for content that scrolls or pans by itself. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Uses the window's whole width instead of a readable one. */
  fullWidth?: boolean;
  children?: ReactNode;
}

function Header({ title, subtitle, isRoot, onBack = go.back, actions }: ScreenProps) {
  const { t } = useTranslation();
  const isResting = usePane() === 'resting';
  const focus = useFocusOnOpening(!isRoot && !isResting);
  if (isRoot || isResting) {
    return (
      <Row style={styles.header}>
        <Column gap="none" grow style={styles.onBaseline}>
          {subtitle ? (
            <Text variant="label" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          <Text variant="title" role="heading" aria-level={isResting ? 2 : 1} numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    );
  }
  return (
    <Row {...focus} style={styles.header}>
      <IconButton icon="chevron-left" label={t('action.back')} onPress={onBack} />
      <Column gap="none" grow>
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.centred}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" ink="primary" numberOfLines={1} style={styles.centred}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

export function Screen({ scrollRef, ...props }: ScreenProps) {
  const { title, footer, scroll = true, fullWidth, children } = props;
  const { top } = useSafeAreaInsets();
  const width = !fullWidth && styles.readable;
  useBackKey(props.onBack);
  const isResting = usePane() === 'resting';
  usePageTitle(props.isRoot || isResting ? undefined : title);
  return (
    <AboveKeyboard style={[styles.fill, { paddingTop: top }]}>
      <View style={width}>
        <Header {...props} />
      </View>
      {scroll ? (
        <FieldScroll
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, width]}
        >
          {children}
        </FieldScroll>
      ) : (
        <View style={[styles.fill, width]}>{children}</View>
      )}
      {footer ? (
        <Column gap="sm" style={[styles.footer, width]}>
          {footer}
        </Column>
      ) : null}
    </AboveKeyboard>
  );
}

/** For an address whose record is gone, or that is not for this user. */
export function GoneScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('gone.title')}>
      <EmptyState
        icon="eye-off"
        title={t('gone.hint')}
        action={{ label: t('action.close'), onPress: go.back }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    minHeight: 82,
    // It takes the focus only so that Tab starts from here.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  onBaseline: { alignSelf: 'flex-end' },
  centred: { textAlign: 'center' },
  actions: { minWidth: sizes.target },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
