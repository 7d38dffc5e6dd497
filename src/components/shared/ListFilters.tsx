// The head of a list screen: search with a filter button, counts that filter, removable chips.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import type { Look } from '@theme/looks';
import { colors, radii, shadows, sizes, spacing, textStyles } from '@theme/tokens';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { Icon, IconDisc } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function SearchBar({
  label,
  value,
  onChange,
  onFilters,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFilters?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.box}>
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.search, { paddingRight: value ? sizes.target : spacing.md }]}
        />
        <View style={styles.lens}>
          <Icon name="search" size={18} ink="secondary" />
        </View>
        {value !== '' && (
          <IconButton
            kind="quiet"
            icon="x"
            label={t('action.clear')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
      {onFilters && <IconButton icon="sliders" label={t('action.filters')} onPress={onFilters} />}
    </Row>
  );
}

export interface Count<Value> extends Look {
  value: Value;
  label: string;
  count: number;
}

export function CountFilter<Value extends string>({
  label,
  counts,
  chosen,
  onChoose,
}: {
  label: string;
  counts: Count<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.countRow}
      contentContainerStyle={styles.counts}
    >
      {counts.map(({ value, label: name, count, icon, tone }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.count, value === chosen && styles.chosen]}
        >
          <IconDisc icon={icon} tone={tone} size={28} />
          <Text variant="caption">{name}</Text>
          <Text variant="heading">{count}</Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

export function FilterChips({ chips }: { chips: { label: string; onRemove: () => void }[] }) {
  const { t } = useTranslation();
  if (chips.length === 0) return null;
  return (
    <Row wrap>
      {chips.map(({ label, onRemove }, index) => (
        <Tappable
          key={index}
          aria-label={t('action.removeFilter', { name: label })}
          onPress={onRemove}
          style={styles.chip}
        >
          <Text variant="label" ink="accent" numberOfLines={1}>
            {label}
          </Text>
          <Icon name="x" size={16} ink="accent" />
        </Tappable>
      ))}
    </Row>
  );
}

export function NoMatches({ bare }: { bare?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState bare={bare} icon="search" title={t('noMatches.title')} hint={t('noMatches.hint')} />
  );
}

/** A list asks about the same search for each of its thousands of items. */
let sought = { search: '', words: [''] };

/** Whether every word of a search occurs somewhere in the texts. */
export function matchesSearch(search: string, ...texts: (string | undefined)[]) {
  if (search !== sought.search) sought = { search, words: search.toLowerCase().split(/\s+/) };
  const haystack = texts.join(' ').toLowerCase();
  return sought.words.every((word) => haystack.includes(word));
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  search: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingLeft: 44,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.control.fontSize,
    ...shadows.control,
  },
  lens: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  countRow: { flexGrow: 0, marginHorizontal: -spacing.lg },
  counts: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  count: {
    flexGrow: 1,
    minWidth: 70,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
