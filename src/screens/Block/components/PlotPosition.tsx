import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFarOutside, OUTSIDE_WARNING_M, type Block } from '@standmark/domain';
import { quantityText } from '@components/block/quantityText';
import { Banner } from '@components/shared/Banner';
import { IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { usePlotPosition } from '../hooks/usePlotPosition';
import { CoordinateFields, GpsButton } from './CoordinateFields';
import { PositionRow } from './PositionRow';

interface Props {
  block?: Block;
  isNew: boolean;
  /** The counters. The warning goes under them, so that it never moves a button under a thumb. */
  children: ReactNode;
}

export function PlotPosition({ block, isNew, children }: Props) {
  const { t } = useTranslation('plot');
  const { gps, position, showsFields, takeFix, edit, onTyped } = usePlotPosition(isNew);
  const pencil = !showsFields && (
    <IconButton kind="quiet" icon="edit-2" label={t('position.edit')} onPress={edit} />
  );
  return (
    <>
      <Card>
        <Divided>
          {position ? (
            <PositionRow position={position} block={block} aside={pencil} />
          ) : (
            <ListRow
              icon="crosshair"
              tone={gps.status === 'searching' ? 'info' : 'warning'}
              title={t(`position.status.${gps.status}`)}
              subtitle={t(`position.hint.${gps.status}`)}
              aside={pencil}
            />
          )}
        </Divided>
        {showsFields && <CoordinateFields onTyped={onTyped} />}
        {showsFields && gps.status !== 'denied' && <GpsButton gps={gps} onTake={takeFix} />}
      </Card>
      {children}
      {block && position && isFarOutside(block, position) && (
        <Banner
          tone="warning"
          message={t('farOutside', { limit: quantityText(OUTSIDE_WARNING_M, 'm') })}
        />
      )}
    </>
  );
}
