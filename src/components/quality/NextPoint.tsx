import { useTranslation } from 'react-i18next';
import { courseBetween, isPlanner, nearestPoint, type LatLng } from '@standmark/domain';
import { ListRow } from '@components/shared/ListRow';
import { usePosition } from '@hooks/usePosition';
import { useActor } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';

const directions = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** Nearer than this, the direction is only GPS noise. */
const ARRIVED_M = 5;

interface Props {
  left: readonly LatLng[];
  total: number;
  onPress: () => void;
}

/** The way to the nearest suggested point that is still to be measured. */
export function NextPoint({ left, total, onPress }: Props) {
  const { t } = useTranslation(['quality', 'common']);
  // A planner mostly opens a block at a desk, and is not asked for the position just for that.
  const { fix, status } = usePosition({ ask: !isPlanner(useActor()) });

  function wayThere() {
    const nearest = fix && nearestPoint(left, fix);
    if (!nearest) return t(status === 'searching' ? 'point.searching' : 'point.noPosition');
    const { distanceM, bearingDeg } = courseBetween(fix, nearest.point);
    if (distanceM <= ARRIVED_M) return t('point.arrived');
    return t('point.course', {
      distance:
        distanceM < 1000
          ? `${formatNumber(distanceM, 0)} ${t('common:unit.m')}`
          : `${formatNumber(distanceM / 1000)} ${t('common:unit.km')}`,
      direction: t(`direction.${directions[Math.round(bearingDeg / 45)] ?? 'n'}`),
    });
  }

  return (
    <ListRow
      icon="navigation"
      title={t('point.next', { number: total - left.length + 1, total })}
      subtitle={wayThere()}
      onPress={onPress}
    />
  );
}
