import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  importLimits,
  likeliestLayer,
  limits,
  nameBlocks,
  nameFieldsOf,
  Refusal,
  type BoundaryPreview,
  type PreviewBlock,
  type PreviewLayer,
} from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { dotted } from '@components/shared/ListRow';
import { Screen } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { Text } from '@components/shared/Text';
import { areaText, importedArea } from './amounts';
import { BlocksStep, suggestedIn } from './BlocksStep';
import { CrsStep } from './CrsStep';
import { FileStep } from './FileStep';
import { OptionRows } from './OptionRows';
import { useFilePreview, type FileReading } from './useFilePreview';

export type ImportedBlock = Pick<PreviewBlock, 'boundary' | 'holes' | 'areaHa'> & { name: string };

interface Props {
  /** The names of the order's blocks so far. */
  takenNames: string[];
  onAdd(blocks: ImportedBlock[]): Promise<unknown>;
  onClose(): void;
}

interface ChoosingProps extends Omit<Props, 'onClose'> {
  steps: string[];
  reading: FileReading;
  preview: BoundaryPreview;
}

const NO_LAYER: PreviewLayer = { name: '', blocks: [] };
const NUMBERS_ONLY = -1;
const EXAMPLE_NAMES = 3;

function Choosing({ steps, reading, preview, takenNames, onAdd }: ChoosingProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { layers, skippedFiles } = preview;
  const [isLayerChosen, setLayerChosen] = useState(false);
  const [choice, setChoice] = useState<{ layer: number; field?: number; ticked?: number[] }>(
    () => ({
      layer: likeliestLayer(layers),
    }),
  );
  const layer = layers[choice.layer] ?? NO_LAYER;
  const fields = useMemo(() => nameFieldsOf(layer.blocks), [layer]);
  const suggested = useMemo(() => suggestedIn(layer), [layer]);
  const { field = fields[0]?.isLikely ? 0 : NUMBERS_ONLY, ticked = suggested } = choice;
  const names = useMemo(
    () => nameBlocks(layer.blocks, fields[field]?.field, takenNames, t('names.word')),
    [layer, fields, field, takenNames, t],
  );
  const screen = { title: t('boundaries.title'), subtitle: reading.file?.name };

  if (isLayerChosen && layer.crsProblem)
    return <CrsStep steps={steps} reading={reading} reason={layer.crsProblem} />;
  if (isLayerChosen) {
    return (
      <BlocksStep
        {...{ ...screen, steps, layer, names, ticked }}
        room={limits.blocksPerOrder - takenNames.length}
        onBack={() => setLayerChosen(false)}
        onTick={(next) => setChoice({ ...choice, ticked: next })}
        onAdd={(blocks) =>
          onAdd(
            blocks.map(({ name, boundary, holes, areaHa }) => ({
              name,
              boundary,
              holes,
              areaHa: importedArea(areaHa),
            })),
          )
        }
      />
    );
  }
  return (
    <Screen
      {...screen}
      onBack={reading.reset}
      footer={
        <Button
          icon="arrow-right"
          label={t('common:action.next')}
          onPress={() => setLayerChosen(true)}
        />
      }
    >
      <StepHeader steps={steps} current={1} />
      <Card title={t('layer.label')}>
        <OptionRows
          label={t('layer.label')}
          options={layers.map(({ name, blocks, crsProblem }) => ({
            title: name,
            subtitle: crsProblem
              ? t('layer.needsCrs')
              : dotted(t('layer.shapes', { count: blocks.length }), areaText(blocks)),
          }))}
          chosen={choice.layer}
          onChoose={(index) => index !== choice.layer && setChoice({ layer: index })}
        />
        {skippedFiles && (
          <Text variant="caption">{t('layer.skipped', { files: skippedFiles.join(', ') })}</Text>
        )}
      </Card>
      <Card title={t('names.label')}>
        <Banner
          icon="tag"
          message={t('names.examples', { names: names.slice(0, EXAMPLE_NAMES).join(', ') })}
        />
        <Choices
          label={t('names.label')}
          look="pills"
          options={[
            ...fields.map(({ field: label }, value) => ({ label, value })),
            { label: t('names.numbers'), value: NUMBERS_ONLY },
          ]}
          chosen={field}
          onChoose={(index) => setChoice({ ...choice, field: index })}
        />
      </Card>
    </Screen>
  );
}

/** Takes blocks from a GIS file. It saves nothing itself: the order editor gets them. */
export function BoundaryImport({ onClose, ...props }: Props) {
  const { t } = useTranslation('imports');
  const reading = useFilePreview<BoundaryPreview>('boundaries');
  const { preview, error } = reading;
  const steps = [t('file.step'), t('layer.step'), t('blocks.step')];
  if (preview) return <Choosing {...props} steps={steps} reading={reading} preview={preview} />;
  if (error instanceof Refusal && error.body.code === 'crs_required')
    return <CrsStep steps={steps} reading={reading} reason={error.message} />;
  return (
    <FileStep
      title={t('boundaries.title')}
      onBack={onClose}
      steps={steps}
      reading={reading}
      heading={t('boundaries.heading')}
      hint={t('boundaries.hint', { mb: importLimits.uploadMb.boundaries })}
      formats={[t('boundaries.shapefile'), 'GeoPackage', 'GeoJSON', 'KML', 'KMZ', 'GPX']}
    />
  );
}
