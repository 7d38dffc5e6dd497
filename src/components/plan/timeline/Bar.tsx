import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  flagsOf,
  shareDoneBy,
  type Assignment,
  type BlockState,
  type Records,
} from '@standmark/domain';
import { Icon, tintStyles } from '@components/shared/Icon';
import { dotted } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useIsPending } from '@hooks/useRecords';
import { formatPeriod } from '@i18n/format';
import { i18n } from '@i18n/index';
import { blockStateLooks, type IconName } from '@theme/looks';
import { colors, radii, spacing, tones } from '@theme/tokens';
import { arrowKeys, type Arrow } from '../arrowKeys';
import { flagText } from '../planText';
import type { Box } from './layout';

const NARROW = 56;
const TEXT_FROM = 22;

interface Props extends Box {
  work: Assignment;
  /** The part that is scrolled out of view on the left, which the name keeps out of. */
  hiddenWidth: number;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: (id: string) => void;
  onArrow: (id: string, arrow: Arrow) => void;
}

interface Facts {
  name: string;
  state: BlockState;
  /** In words; empty when all is well. */
  flags: string;
  share: number;
  isPending: boolean;
}

type FaceProps = Omit<Props, 'left' | 'top'> & Facts;

function iconOf({ flags, isPending, work, state }: FaceProps): IconName | undefined {
  if (flags) return 'alert-triangle';
  if (isPending) return 'upload-cloud';
  if (state !== 'assigned') return blockStateLooks[state].icon;
  return work.pinned ? 'lock' : undefined;
}

/** "Crane Hill 6" as "CH6", since a cut name would lose the number that tells blocks apart. */
const initials = (name: string) =>
  name
    .split(/\s+/)
    .map((word) => (/\d/.test(word) ? word : [...word][0]))
    .join('');

const Face = memo(function Face(props: FaceProps) {
  const { work, width, height, isSelected, isLocked, state } = props;
  const { id } = work;
  const isFlagged = props.flags !== '';
  const tone = isLocked ? 'neutral' : blockStateLooks[state].tone;
  const icon = iconOf(props);
  const text = dotted(props.name, props.flags);
  const description = dotted(
    text,
    work.resourceName,
    formatPeriod(work),
    i18n.t(`blockState.${state}`),
    props.isPending && i18n.t('pending'),
  );
  const ink = isFlagged ? 'danger' : tone;
  const room = width - props.hiddenWidth;
  const isNarrow = room < NARROW;
  const hasText = Math.min(room, height) >= TEXT_FROM;
  return (
    <Tappable
      testID="bar"
      aria-label={description}
      onPress={() => props.onSelect(id)}
      {...arrowKeys((arrow) => props.onArrow(id, arrow))}
      style={[
        barStyles.bar,
        isNarrow && styles.narrow,
        tintStyles[tone],
        { width, height },
        props.hiddenWidth > 0 && hasText && { paddingLeft: props.hiddenWidth + spacing.xs },
        isFlagged && styles.flagged,
        isSelected && styles.selected,
      ]}
    >
      {hasText && icon && <Icon name={icon} size={13} ink={ink} />}
      {hasText && !(isNarrow && icon) && (
        <Text variant="label" ink={ink} numberOfLines={isNarrow || height < 40 ? 1 : 2}>
          {isNarrow ? initials(props.name) : text}
        </Text>
      )}
      {props.share > 0 && (
        <View
          style={[
            styles.progress,
            { width: width * props.share, backgroundColor: tones[tone].ink },
          ]}
        />
      )}
    </Tappable>
  );
});

/** Any edit renders this again, but only a bar whose looks have changed, and not just its place, draws itself anew. */
export const Bar = memo(function Bar({
  records,
  today,
  left,
  top,
  ...props
}: Props & { records: Records; today: string }) {
  const { work, isLocked } = props;
  const isPending = useIsPending('assignment', work.id);
  const block = records.get('block', work.blockId);
  const resource = records.get('resource', work.resourceId);
  if (!block || !resource) return null;
  const state = block.state === 'open' ? 'assigned' : block.state;
  const flags = isLocked ? [] : flagsOf(records, work, today);
  return (
    <View style={[barStyles.place, { left, top }]}>
      <Face
        {...props}
        name={block.name}
        state={state}
        flags={dotted(...flags.map((flag) => flagText(records, flag)))}
        share={state === 'in_progress' ? shareDoneBy(records, block, resource) : 0}
        isPending={isPending}
      />
    </View>
  );
});

export const barStyles = StyleSheet.create({
  place: { position: 'absolute' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - 2,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
});

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: 0, justifyContent: 'center', borderRadius: radii.sm },
  flagged: { borderColor: colors.danger },
  selected: { borderColor: colors.text },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, borderRadius: radii.pill },
});
