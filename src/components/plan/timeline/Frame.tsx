// What surrounds the bars: the controls above them and the resources beside them.
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Resource } from '@standmark/domain';
import { Button, IconButton } from '@components/shared/Button';
import { IconDisc } from '@components/shared/Icon';
import { Column, Row } from '@components/shared/Layout';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { languageTag } from '@i18n/format';
import { go } from '@services/navigator';
import { resourceIcons } from '@theme/looks';
import { colors, spacing } from '@theme/tokens';
import { PillTabs } from '../PillTabs';
import { outputText } from '../planText';
import { NAMES_WIDTH, type Scale } from './layout';

const monthAndYear = new Intl.DateTimeFormat(languageTag, { month: 'long', year: 'numeric' });
const scales = ['weeks', 'months'] as const;

interface Props {
  /** A day in the month to name. */
  day: string;
  scale: Scale;
  onScale: (scale: Scale) => void;
  onPage: (direction: number) => void;
  onToday: () => void;
}

export function Toolbar({ day, scale, onScale, onPage, onToday }: Props) {
  const { t } = useTranslation('plan');
  return (
    <Row gap="xs">
      <Column grow>
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
          {monthAndYear.format(parseISO(day))}
        </Text>
      </Column>
      <IconButton
        kind="quiet"
        icon="chevron-left"
        label={t('timeline.back')}
        onPress={() => onPage(-1)}
      />
      <Button kind="quiet" label={t('timeline.today')} onPress={onToday} style={styles.today} />
      <IconButton
        kind="quiet"
        icon="chevron-right"
        label={t('timeline.forward')}
        onPress={() => onPage(1)}
      />
      <PillTabs
        look="switch"
        label={t('timeline.scale')}
        options={scales.map((value) => ({ value, label: t(`timeline.${value}`) }))}
        chosen={scale}
        onChoose={onScale}
      />
    </Row>
  );
}

export const ResourceName = memo(function ResourceName({
  resource,
  ...place
}: {
  resource: Resource;
  top: number;
  height: number;
}) {
  const { t } = useTranslation('resources');
  return (
    <Tappable
      onPress={() => go.to('Resource', { resourceId: resource.id })}
      style={[styles.name, place]}
    >
      <IconDisc icon={resourceIcons[resource.type]} tone="neutral" size={32} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={1}>
          {resource.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {resource.status === 'active' ? outputText(resource) : t('status.inactive')}
        </Text>
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  today: { paddingHorizontal: spacing.sm },
  name: {
    position: 'absolute',
    width: NAMES_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
});
