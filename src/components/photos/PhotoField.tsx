import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Column, Row } from '@components/shared/Layout';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoPicking, type Attachments, type PickingOptions } from './usePhotoPicking';

const icons = { camera: 'camera', gallery: 'image' } as const;

/** The photos of the form in the surrounding `FormProvider`. */
export function PhotoField(options: PickingOptions) {
  const { t } = useTranslation('photos');
  const [photoIds = [], photos] = useWatch<Attachments, ['photoIds', 'photos']>({
    name: ['photoIds', 'photos'],
  });
  const { pick, remove, adding, problem, isCameraRefused } = usePhotoPicking(options);
  return (
    <Column>
      <PhotoStrip photoIds={photoIds} unsaved={photos} onRemove={remove} />
      {problem !== undefined && <Banner tone="danger" message={problem} />}
      {isCameraRefused && <Banner tone="warning" icon="camera-off" message={t('cameraRefused')} />}
      <Row wrap>
        {(['camera', 'gallery'] as const).map((source) => (
          <Button
            key={source}
            grow
            kind={isCameraRefused && source === 'gallery' ? 'primary' : 'secondary'}
            icon={icons[source]}
            label={t(`source.${source}`)}
            busy={adding === source}
            disabled={adding !== undefined}
            onPress={() => pick(source)}
          />
        ))}
      </Row>
    </Column>
  );
}
