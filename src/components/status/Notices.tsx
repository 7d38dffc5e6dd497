import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Refusal } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Column } from '@components/shared/Layout';
import { problemText } from '@hooks/problemText';
import { go } from '@services/navigator';
import { dismissNotice, useNotices } from '@store/notices';
import { spacing } from '@theme/tokens';

const SHOWN_AT_ONCE = 2;

/** Trouble from the background, above whatever screen is open. */
export function Notices() {
  const { t } = useTranslation();
  const problems = useNotices((state) => state.problems);
  const { top } = useSafeAreaInsets();
  if (problems.length === 0) return null;
  function review(problem: Error) {
    dismissNotice(problem);
    go.to('Sync');
  }
  return (
    // The screen below also keeps clear of the status bar, which these now cover.
    <Column gap="xs" style={[styles.stack, { marginTop: top, marginBottom: -top }]}>
      {problems.slice(-SHOWN_AT_ONCE).map((problem) => (
        <Banner
          key={problem.message}
          tone="danger"
          message={problemText(problem)}
          onDismiss={() => dismissNotice(problem)}
          action={
            problem instanceof Refusal
              ? { label: t('action.review'), onPress: () => review(problem) }
              : undefined
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { zIndex: 1, padding: spacing.sm },
});
