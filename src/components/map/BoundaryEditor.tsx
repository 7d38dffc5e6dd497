import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { cleanRing, courseBetween, fieldMessages, type Shape } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Banner } from '@components/shared/Banner';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';
import { useRecords } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';
import { CoordinatesSheet } from './editor/CoordinatesSheet';
import { extended } from './editor/corners';
import { GpsPanel } from './editor/GpsPanel';
import { review } from './editor/review';
import { Tool } from './editor/Tool';
import { useDrawing } from './editor/useDrawing';
import { MapView, type MapControl } from './MapView';
import type { MapShape } from './types';
import { DEFAULT_PLACE } from './useViewport';

/** How far the map reaches before anyone has moved it. */
const DEFAULT_VIEW_M = 500;

interface Props {
  value: Shape;
  onChange: (shape: Shape) => void;
  /** Other blocks, shown faintly to draw beside. */
  neighbours?: readonly (Shape & Partial<MapShape>)[];
  error?: string;
  /** Takes its parent's whole height. */
  fills?: boolean;
}

/** Draws a boundary by tapping, from the GPS or from typed coordinates. */
export function BoundaryEditor({ value, onChange, neighbours, error, fills }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const records = useRecords();
  const { height } = useWindowDimensions();
  const map = useRef<MapControl>(null);
  const [sheet, setSheet] = useState<'boundary' | 'place'>();
  const [usesGps, setUsesGps] = useState(false);
  const drawing = useDrawing(value, onChange);
  const { boundary, holes } = drawing.shown;
  const { problem, lines, areaHa } = useMemo(() => review(boundary, holes), [boundary, holes]);

  const shapes = useMemo(() => {
    const around = (neighbours ?? []).map((shape, index): MapShape => ({
      id: `${index}`,
      tone: 'neutral',
      ...shape,
      emphasis: 'faint',
    }));
    const drawn: MapShape = {
      id: 'drawing',
      boundary,
      holes,
      tone: 'accent',
      emphasis: 'selected',
    };
    return boundary.length < 3 ? around : [...around, drawn];
  }, [neighbours, boundary, holes]);
  const [knownPlace] = useState(() =>
    (neighbours?.at(-1) ?? records.all('block').at(-1))?.boundary.slice(0, 1),
  );

  // Too few points is how every drawing starts, so only a refused save mentions it.
  const message = error ?? (problem && problem !== 'too_few_points' && fieldMessages[problem]);
  const [start] = boundary;
  const isAdrift =
    !knownPlace && !!start && courseBetween(start, DEFAULT_PLACE).distanceM < DEFAULT_VIEW_M;
  const firstHint = knownPlace || start ? 'start' : 'findPlace';
  const hint = drawing.isRepaired ? 'repaired' : boundary.length >= 3 ? 'adjust' : firstHint;
  const changeAndFit = (shape: Shape) => {
    drawing.change(shape);
    map.current?.fit();
  };

  return (
    <Column gap="sm" grow={fills}>
      <MapView
        ref={map}
        label={t('editor.map')}
        height={fills ? undefined : Math.max(260, Math.round(height * 0.42))}
        shapes={shapes}
        lines={lines}
        fitTo={value.boundary.length > 0 ? value.boundary : knownPlace}
        showOwnPosition
        handlesIn={drawing.handlesIn}
        onPressMap={(place) => drawing.change(extended(value, place))}
      />
      <Row wrap gap="xs">
        <Tool icon="corner-up-left" label={t('editor.undo')} onPress={drawing.undo} />
        {drawing.deleteSelected ? (
          <Tool
            icon="minus-circle"
            label={t('common:action.delete')}
            aria-label={t('editor.deletePoint')}
            onPress={drawing.deleteSelected}
          />
        ) : (
          <Tool
            icon="trash-2"
            label={t('common:action.clear')}
            aria-label={t('editor.clear')}
            onPress={
              boundary.length > 0
                ? () => drawing.change({ boundary: [], holes: holes && [] })
                : undefined
            }
          />
        )}
        <Tool
          icon="navigation"
          label={t('editor.gps')}
          aria-expanded={usesGps}
          onPress={() => setUsesGps(!usesGps)}
        />
        <Tool icon="edit-3" label={t('editor.coordinates')} onPress={() => setSheet('boundary')} />
        <Tool icon="search" label={t('editor.goTo')} onPress={() => setSheet('place')} />
      </Row>
      <Row wrap spread>
        <Text variant="strong" role="status">
          {dotted(
            t('editor.points', { count: boundary.length }),
            !!holes?.length && t('editor.holes', { count: holes.length }),
            areaHa !== undefined && `${formatNumber(areaHa, 2)} ${t('common:unit.ha')}`,
          )}
        </Text>
        {drawing.isRepaired && <Badge icon="tool" tone="info" label={t('editor.repaired')} />}
      </Row>
      {usesGps && (
        <GpsPanel
          track={value.boundary}
          onPoint={(place) => changeAndFit(extended(value, place))}
          onWalked={drawing.repair}
        />
      )}
      {(!usesGps || drawing.isRepaired) && (
        <Text variant="caption">{t(`editor.hint.${hint}`)}</Text>
      )}
      {isAdrift && <Banner tone="warning" message={t('editor.adrift')} />}
      {message ? (
        <Banner
          tone="danger"
          message={ruleText(message)}
          action={
            problem === 'edges_cross' && !holes?.length
              ? { label: t('editor.repair'), onPress: drawing.repair }
              : undefined
          }
        />
      ) : null}
      <CoordinatesSheet
        purpose="boundary"
        isOpen={sheet === 'boundary'}
        points={value.boundary}
        onRead={(points) => changeAndFit({ ...value, boundary: cleanRing(points) })}
        onClose={() => setSheet(undefined)}
      />
      <CoordinatesSheet
        purpose="place"
        isOpen={sheet === 'place'}
        onRead={([place]) => map.current?.goTo(place)}
        onClose={() => setSheet(undefined)}
      />
    </Column>
  );
}
