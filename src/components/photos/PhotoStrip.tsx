import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NewPhoto } from '@standmark/domain';
import { Icon } from '@components/shared/Icon';
import { Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useRecords } from '@hooks/useRecords';
import { colors, radii, sizes, spacing } from '@theme/tokens';
import { PhotoViewer } from './PhotoViewer';
import { usePicture } from './usePicture';

function Thumbnail({ id, label, onPress }: { id: string; label: string; onPress: () => void }) {
  const { t } = useTranslation('photos');
  const { uri, missing } = usePicture(id, 'thumbnail');
  const reason = missing && t(`missing.${missing}`);
  return (
    <Tappable aria-label={dotted(label, reason)} onPress={onPress} style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={missing ? 'cloud-off' : 'image'} size={18} ink="secondary" />
      )}
      {reason !== undefined && (
        <Text variant="caption" numberOfLines={2} style={styles.reason}>
          {reason}
        </Text>
      )}
    </Tappable>
  );
}

interface Props {
  photoIds: readonly string[];
  /** In a form: the time and place of the photos that have no record yet. */
  unsaved?: readonly NewPhoto[];
  onRemove?: (id: string) => void;
}

/** Thumbnails that open a full view. They are buttons, so the strip goes beside a pressable row. */
export function PhotoStrip({ photoIds, unsaved = [], onRemove }: Props) {
  const { t } = useTranslation('photos');
  const records = useRecords();
  const [openId, setOpenId] = useState<string>();
  const total = photoIds.length;
  if (total === 0) return null;
  const labelOf = (id: string) => t('numbered', { number: photoIds.indexOf(id) + 1, total });
  const stepFrom = (id: string) => (by: number) =>
    setOpenId(photoIds[(photoIds.indexOf(id) + by + total) % total]);
  return (
    <Row wrap>
      {photoIds.map((id) => (
        <Thumbnail key={id} id={id} label={labelOf(id)} onPress={() => setOpenId(id)} />
      ))}
      {openId !== undefined && photoIds.includes(openId) && (
        <PhotoViewer
          photo={
            records.get('photo', openId) ??
            unsaved.find(({ id }) => id === openId) ?? { id: openId }
          }
          title={labelOf(openId)}
          onStep={total > 1 ? stepFrom(openId) : undefined}
          onRemove={onRemove && (() => onRemove(openId))}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}

const SIDE = sizes.target + spacing.xl;

const styles = StyleSheet.create({
  thumbnail: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  reason: { textAlign: 'center' },
});
