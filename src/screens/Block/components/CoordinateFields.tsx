import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@components/form/TextField';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import type { usePosition } from '@hooks/usePosition';
import type { PlaceFields } from '../hooks/usePlace';

export function CoordinateFields({ onTyped }: { onTyped?: () => void }) {
  const { t } = useTranslation('plot');
  const { control } = useFormContext<PlaceFields>();
  return (
    <Row top>
      {(['lat', 'lng'] as const).map((axis) => (
        <NumberField
          key={axis}
          grow
          keypad="signed"
          control={control}
          name={axis}
          label={t(`position.${axis}`)}
          onChangeText={onTyped}
        />
      ))}
    </Row>
  );
}

/** Takes the GPS fix, or looks for one again when the search has ended without. */
export function GpsButton({
  gps,
  onTake,
}: {
  gps: ReturnType<typeof usePosition>;
  onTake: () => void;
}) {
  const { t } = useTranslation('plot');
  const hasFailed = gps.status === 'unavailable';
  return (
    <Button
      grow
      kind="secondary"
      icon={hasFailed ? 'refresh-cw' : 'crosshair'}
      label={t(hasFailed ? 'position.retry' : 'position.take')}
      busy={gps.status === 'searching'}
      disabled={!gps.fix && !hasFailed}
      onPress={hasFailed ? gps.retry : onTake}
    />
  );
}
