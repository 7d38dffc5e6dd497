import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { blockShape, notePins } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { useRecords } from '@hooks/useRecords';

const LEAST_HEIGHT = 200;
const SHARE_OF_WINDOW = 0.28;

interface Props {
  orderId: string;
  onPressBlock: (blockId: string) => void;
}

export function OrderMap({ orderId, onPressBlock }: Props) {
  const { t } = useTranslation('orders');
  const records = useRecords();
  const height = Math.max(LEAST_HEIGHT, Math.round(SHARE_OF_WINDOW * useWindowDimensions().height));
  const features = useMemo(() => {
    const blocks = records.where('block', 'orderId', orderId);
    return {
      shapes: blocks.map((block) => blockShape(block)),
      pinsOf: (blockId: string) => notePins(records.where('note', 'blockId', blockId)),
    };
  }, [records, orderId]);
  if (features.shapes.length === 0) return null;
  return (
    <MapView label={t('detail.map')} {...features} height={height} onPressShape={onPressBlock} />
  );
}
