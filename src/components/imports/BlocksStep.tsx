import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { centreOf, isSuggested, limits, type PreviewLayer } from '@standmark/domain';
import { MapView } from '@components/map/MapView';
import { Fact } from '@components/shared/Badge';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { toggled } from '@components/shared/Choices';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useIsWide } from '@hooks/useIsWide';
import { formatNumber } from '@i18n/format';
import { radii, sizes, spacing } from '@theme/tokens';
import { areaText } from './amounts';
import { BlockChoice, type NamedBlock } from './BlockChoice';

export const suggestedIn = ({ blocks }: PreviewLayer) =>
  blocks.flatMap((block, index) => (isSuggested(block) ? index : []));

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'onBack'> {
  steps: string[];
  layer: PreviewLayer;
  names: string[];
  /** Indexes into the layer's blocks. */
  ticked: number[];
  onTick(ticked: number[]): void;
  /** How many more blocks the order can take. */
  room: number;
  onAdd(blocks: NamedBlock[]): Promise<unknown>;
}

export function BlocksStep({ steps, layer, names, ticked, onTick, room, onAdd, ...screen }: Props) {
  const { t } = useTranslation('imports');
  const isWide = useIsWide();
  const adding = useAction();
  const rows = useMemo(() => {
    const chosen = new Set(ticked);
    return layer.blocks.map((block, index) => ({
      id: String(index),
      block: { ...block, name: names[index] ?? '' },
      isTicked: chosen.has(index),
    }));
  }, [layer, names, ticked]);
  const shapes = useMemo(
    () =>
      rows
        .filter(({ block }) => block.boundary.length > 2)
        .map(({ id, isTicked, block: { boundary, holes, name, problem } }) => {
          const tone = problem ? 'danger' : isTicked ? 'accent' : 'neutral';
          return {
            id,
            boundary,
            holes,
            label: name,
            tone,
            emphasis: isTicked ? undefined : 'faint',
          } as const;
        }),
    [rows],
  );
  const chosen = rows.filter(({ isTicked }) => isTicked).map(({ block }) => block);
  const centre = shapes[0] && centreOf(shapes[0]);

  function toggle(id: string) {
    if (!layer.blocks[Number(id)]?.problem) onTick(toggled(ticked, Number(id)));
  }

  const map = (
    <MapView
      label={t('blocks.map')}
      shapes={shapes}
      onPressShape={toggle}
      height={isWide ? undefined : 240}
    />
  );
  const header = (
    <>
      <StepHeader steps={steps} current={2} />
      {!isWide && map}
      <Card>
        <Row spread>
          <Text variant="strong" role="status">
            {dotted(
              t('blocks.chosen', { chosen: chosen.length, all: rows.length }),
              areaText(chosen),
            )}
          </Text>
          <Button
            kind="inset"
            label={t(chosen.length > 0 ? 'blocks.none' : 'blocks.all')}
            onPress={() => onTick(chosen.length > 0 ? [] : suggestedIn(layer))}
          />
        </Row>
        {centre && (
          <Fact
            icon="map-pin"
            label={dotted(
              t('blocks.near', {
                latitude: formatNumber(centre.lat, 2),
                longitude: formatNumber(centre.lng, 2),
              }),
              layer.crs,
            )}
          />
        )}
      </Card>
      {layer.blocks.some(({ repaired }) => repaired) && (
        <Banner message={t('blocks.repairedHint')} />
      )}
    </>
  );
  const footer = (
    <Column gap="sm" style={isWide && styles.underList}>
      <ProblemBanner error={adding.error} />
      {chosen.length > room && (
        <Banner
          tone="warning"
          message={t('blocks.tooMany', {
            most: limits.blocksPerOrder,
            extra: chosen.length - room,
          })}
        />
      )}
      <Button
        icon="plus"
        label={t('blocks.add', { count: chosen.length })}
        disabled={chosen.length === 0 || chosen.length > room}
        busy={adding.isBusy}
        onPress={() => adding.run(() => onAdd(chosen))}
      />
    </Column>
  );
  return (
    <Screen {...screen} scroll={false} fullWidth={isWide} footer={footer}>
      <View style={styles.panes}>
        <View style={isWide ? styles.list : styles.fill}>
          <CardList
            items={rows}
            header={header}
            renderItem={({ id, ...row }) => <BlockChoice {...row} onToggle={() => toggle(id)} />}
          />
        </View>
        {isWide && <View style={[styles.fill, styles.map]}>{map}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: sizes.listPane },
  underList: { width: sizes.listPane - 2 * spacing.lg },
  map: { marginRight: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
