import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NewPhoto } from '@standmark/domain';
import { coordinatesText } from '@components/block/coordinates';
import { Fact } from '@components/shared/Badge';
import { Button, IconButton } from '@components/shared/Button';
import { EmptyState } from '@components/shared/EmptyState';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { PendingBadge } from '@components/status/StateBadges';
import { formatInstant } from '@i18n/format';
import { colors, radii } from '@theme/tokens';
import { usePicture } from './usePicture';

/** The thumbnail stands in while the full picture loads, or cannot. */
function LargePicture({ id, label }: { id: string; label: string }) {
  const { t } = useTranslation('photos');
  const { height } = useWindowDimensions();
  const thumbnail = usePicture(id, 'thumbnail');
  const { uri = thumbnail.uri, missing } = usePicture(id, 'full');
  return (
    <View style={[styles.stage, { height: height * 0.58 }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : missing ? (
        <EmptyState
          bare
          icon="cloud-off"
          title={t(`missing.${missing}`)}
          hint={t(`missingHint.${missing}`)}
        />
      ) : (
        <ActivityIndicator aria-label={label} color={colors.accent} />
      )}
    </View>
  );
}

interface Props {
  photo: NewPhoto;
  title: string;
  /** Moves this many photos on. Left out when there is only one. */
  onStep?: (by: number) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function PhotoViewer({ photo, title, onStep, onRemove, onClose }: Props) {
  const { t } = useTranslation('photos');
  const { id, takenAt, lat, lng } = photo;
  const footer = (onStep || onRemove) && (
    <Row spread>
      {onStep && (
        <IconButton icon="chevron-left" label={t('previous')} onPress={() => onStep(-1)} />
      )}
      {onRemove && (
        <Button grow kind="secondary" icon="trash-2" label={t('remove')} onPress={onRemove} />
      )}
      {onStep && <IconButton icon="chevron-right" label={t('next')} onPress={() => onStep(1)} />}
    </Row>
  );
  return (
    <Sheet large title={title} onClose={onClose} footer={footer}>
      <LargePicture key={id} id={id} label={title} />
      <Row wrap gap="md">
        {takenAt !== undefined && <Fact icon="clock" label={formatInstant(takenAt)} />}
        {lat != null && lng != null && (
          <Fact icon="map-pin" label={coordinatesText({ lat, lng })} />
        )}
        <PendingBadge entity="photo" id={id} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
