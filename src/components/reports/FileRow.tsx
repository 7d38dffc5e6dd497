import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { ListRow } from '@components/shared/ListRow';
import { useAction } from '@hooks/useAction';
import { useWorkspace } from '@store/workspace';
import { colors, spacing } from '@theme/tokens';
import { downloadFile, type FileRequest } from './downloadFile';

const icons = { pdf: 'file-text', xlsx: 'grid', geojson: 'map' } as const;

/** A row that fetches a file from the server, and says how that went. */
export function FileRow({ title, hint, file }: { title: string; hint: string; file: FileRequest }) {
  const { t } = useTranslation('reports');
  const { run, isBusy, error } = useAction();
  const [saved, setSaved] = useState<{ name: string; count: number }>();

  async function download() {
    setSaved(undefined);
    const unsent = useWorkspace.getState().pending.length;
    const name = await downloadFile(file);
    if (name) setSaved({ name, count: unsent });
  }

  return (
    <View style={Boolean(saved ?? error) && styles.withMessage}>
      <ListRow
        icon={icons[file.format]}
        tone="info"
        title={title}
        subtitle={isBusy ? t('making') : hint}
        aside={isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
        onPress={() => run(download)}
      />
      <ProblemBanner error={error} />
      {saved && (
        <Banner
          tone={saved.count > 0 ? 'warning' : 'accent'}
          message={saved.count > 0 ? t('savedWithout', saved) : t('saved', { name: saved.name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ withMessage: { paddingBottom: spacing.sm } });
