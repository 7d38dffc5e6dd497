import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFarOutside, metresOutside, type Block, type LatLng } from '@standmark/domain';
import { coordinatesText } from '@components/block/coordinates';
import { quantityText } from '@components/block/quantityText';
import { dotted, ListRow } from '@components/shared/ListRow';

const metres = (value: number) => quantityText(Math.ceil(value), 'm');

interface Props {
  position: LatLng & { accuracyM?: number };
  block?: Block;
  aside?: ReactNode;
}

/** Where a plot lies, how that is known, and how it relates to the block. */
export function PositionRow({ position, block, aside }: Props) {
  const { t } = useTranslation('plot');
  const { accuracyM } = position;
  const outsideM = block && metresOutside(block, position);
  const isFar = block && isFarOutside(block, position);
  return (
    <ListRow
      icon={isFar ? 'alert-triangle' : 'map-pin'}
      tone={isFar ? 'warning' : 'accent'}
      title={coordinatesText(position)}
      subtitle={dotted(
        accuracyM === undefined
          ? t('position.typed')
          : t('position.gps', { accuracy: metres(accuracyM) }),
        block &&
          (outsideM ? t('position.outside', { distance: metres(outsideM) }) : t('position.inside')),
      )}
      aside={aside}
    />
  );
}
