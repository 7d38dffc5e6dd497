import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  blockEvidence,
  isPlotLocked,
  lastRadiusM,
  plotFields,
  stemsPerHa,
  type Block,
  type QualityPlot,
  type Targets,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { NumberField, TextField } from '@components/form/TextField';
import { Banner } from '@components/shared/Banner';
import { Card, Divided, Divider } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Screen } from '@components/shared/Screen';
import { fromTyped } from '@hooks/typedValues';
import { useRecordForm } from '@hooks/useRecordForm';
import { useOpeningValue, useRecords } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';
import { go } from '@services/navigator';
import { Counter } from './components/Counter';
import { Density } from './components/Density';
import { EntryFacts } from './components/EntryFacts';
import { EntryScreen } from './components/EntryScreen';
import { PlotPosition } from './components/PlotPosition';
import { PositionRow } from './components/PositionRow';
import { useReadOnlyEntry } from './hooks/useReadOnlyEntry';
import { useSite, type Site } from './hooks/useSite';

const lengths = ['radiusM', 'meanHeightM', 'stripRoadWidthM'] as const;
const densityFields = z.object({
  stemCount: plotFields.shape.stemCount,
  radiusM: plotFields.shape.radiusM,
});

interface Heading {
  site?: Site;
  subtitle: string;
}

function LiveDensity({ targets }: { targets?: Targets }) {
  const { values } = fromTyped(densityFields, useWatch());
  return (
    <Density perHa={values && stemsPerHa(values.stemCount, values.radiusM)} targets={targets} />
  );
}

interface MeasurementsProps {
  block?: Block;
  targets?: Targets;
  isNew: boolean;
}

function Measurements({ block, targets, isNew }: MeasurementsProps) {
  const { t } = useTranslation(['plot', 'common']);
  const { control } = useFormContext<Partial<Record<(typeof lengths)[number], string>>>();
  return (
    <>
      <PlotPosition block={block} isNew={isNew}>
        <Card>
          <LiveDensity targets={targets} />
          <Divider />
          <Counter name="stemCount" isMain />
          <Counter name="damagedStems" />
        </Card>
      </PlotPosition>
      <Card>
        <Row top wrap>
          {lengths.map((name) => (
            <Column key={name} grow style={styles.length}>
              <NumberField
                control={control}
                name={name}
                label={t(name)}
                unit={t('common:unit.m')}
                hint={name === 'stripRoadWidthM' ? t('common:optional') : undefined}
              />
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

function PlotForm({
  blockId,
  plotId,
  fixChangeId,
  site,
  subtitle,
}: ScreenParams['Plot'] & Heading) {
  const { t } = useTranslation(['plot', 'common']);
  const entry = { entity: 'qualityPlot', recordId: plotId, fixChangeId } as const;
  const radiusM = useOpeningValue((records) => lastRadiusM(records, blockId));
  const form = useRecordForm({
    ...entry,
    schema: plotFields,
    parent: { blockId },
    defaults: { radiusM, damagedStems: 0 },
    onSaved: go.back,
  });
  const { control } = form;
  return (
    <FormProvider {...form}>
      <EntryScreen
        {...{ ...entry, blockId, form, subtitle }}
        title={t('title')}
        besidePhotos={
          <TextField optional multiline control={control} name="notes" label={t('notes')} />
        }
      >
        {!plotId && site?.block.state === 'assessed' && <Banner message={t('afterAssessment')} />}
        <Measurements
          block={site?.block}
          targets={site?.order.targets}
          isNew={!plotId && !fixChangeId}
        />
      </EntryScreen>
    </FormProvider>
  );
}

function PlotDetails({
  plot,
  isLocked,
  site,
  subtitle,
}: Heading & { plot: QualityPlot; isLocked: boolean }) {
  const { t } = useTranslation(['plot', 'common', 'rules']);
  const reason = site?.order.status === 'rejected' ? 'order_rejected' : 'not_author';
  const metres = (value?: number) =>
    value !== undefined && `${formatNumber(value, 2)} ${t('common:unit.m')}`;
  return (
    <Screen title={t('title')} subtitle={subtitle}>
      <Card>
        <Divided>
          <PositionRow position={plot} block={site?.block} />
        </Divided>
      </Card>
      <EntryFacts
        entry={plot}
        head={<Density perHa={plot.stemsPerHa} targets={site?.order.targets} />}
        facts={[
          [t('stemCount'), formatNumber(plot.stemCount)],
          [t('damagedStems'), formatNumber(plot.damagedStems)],
          ...lengths.map((name): [string, string | false] => [t(name), metres(plot[name])]),
        ]}
        text={plot.notes}
      />
      <Banner icon="lock" message={t(`rules:${isLocked ? 'plot_locked' : reason}`)} />
    </Screen>
  );
}

export function PlotScreen(params: ScreenParams['Plot']) {
  const { blockId, plotId } = params;
  const { t } = useTranslation('plot');
  const { site } = useSite(blockId);
  const plot = useRecords().get('qualityPlot', plotId);
  const isReadOnly = useReadOnlyEntry('qualityPlot', plotId) !== undefined;
  // As on opening: an assessment that arrives meanwhile must not take a half-made correction away.
  const isLocked = useOpeningValue((records) => plot !== undefined && isPlotLocked(records, plot));
  const number = useOpeningValue((records) => {
    const plots = site ? blockEvidence(records, site.block).plots : [];
    return plots.find(({ id }) => id === plotId)?.number ?? plots.length + 1;
  });
  const heading = { site, subtitle: dotted(site?.block.name, site && t('number', { number })) };
  return plot && (isReadOnly || isLocked) ? (
    <PlotDetails {...heading} plot={plot} isLocked={isLocked} />
  ) : (
    <PlotForm {...params} {...heading} />
  );
}

const styles = StyleSheet.create({ length: { minWidth: 90 } });
