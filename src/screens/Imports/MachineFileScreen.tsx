import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  importLimits,
  likeliestResource,
  productionKinds,
  type Block,
  type ProductionPreview,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { volumeText } from '@components/imports/amounts';
import { FileStep } from '@components/imports/FileStep';
import { OptionRows } from '@components/imports/OptionRows';
import { useFilePreview } from '@components/imports/useFilePreview';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { dotted } from '@components/shared/ListRow';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { useRecords } from '@hooks/useRecords';
import { byName } from '@i18n/format';
import { go } from '@services/navigator';
import { resourceIcons } from '@theme/looks';
import { DaysStep } from './components/DaysStep';
import { SiteSummary } from './components/SiteSummary';

interface Props {
  steps: string[];
  block: Block;
  preview: ProductionPreview;
  onBack(): void;
}

function Confirming({ steps, block, preview: { kind, objects }, onBack }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const records = useRecords();
  const [siteIndex, setSiteIndex] = useState(objects.length === 1 ? 0 : -1);
  const [chosenResourceId, setResourceId] = useState<string>();
  const [isSiteChosen, setSiteChosen] = useState(false);
  const site = objects[siteIndex];
  const machine = { kind, blockId: block.id, machineKey: site?.machineKey ?? '' };
  const resourceId = chosenResourceId ?? likeliestResource(records, machine);
  const screen = { title: t('machine.title'), subtitle: block.name };

  if (site && isSiteChosen)
    return (
      <DaysStep
        {...{ ...screen, steps, site }}
        machine={{ ...machine, resourceId }}
        onBack={() => setSiteChosen(false)}
      />
    );

  const assigned = records.where('assignment', 'blockId', block.id).map((each) => each.resourceId);
  const resources = records
    .all('resource')
    .filter(
      ({ id, type, status }) =>
        id === resourceId ||
        assigned.includes(id) ||
        (status === 'active' && type === productionKinds[kind].resourceType),
    )
    .sort(byName);
  const hasNothingNew = site?.days.length === 0;
  return (
    <Screen
      {...screen}
      onBack={onBack}
      footer={
        <Button
          icon={hasNothingNew ? 'check' : 'arrow-right'}
          label={t(hasNothingNew ? 'common:action.done' : 'common:action.next')}
          disabled={!site}
          onPress={hasNothingNew ? go.back : () => setSiteChosen(true)}
        />
      }
    >
      <StepHeader steps={steps} current={1} />
      {objects.length > 1 && (
        <Card title={t('site.which', { block: block.name })}>
          <OptionRows
            label={t('site.label')}
            options={objects.map(({ name, stems, loads, m3sob }) => ({
              title: name,
              subtitle: dotted(t(`items.${kind}`, { count: stems ?? loads }), volumeText(m3sob)),
            }))}
            chosen={siteIndex}
            onChoose={setSiteIndex}
          />
        </Card>
      )}
      {site && <SiteSummary block={block} kind={kind} site={site} />}
      {site && !hasNothingNew && resources.length > 0 && (
        <Card title={t('site.machine')}>
          <Choices
            label={t('site.machine')}
            look="pills"
            options={resources.map(({ id, name, type }) => ({
              value: id,
              label: name,
              icon: resourceIcons[type],
            }))}
            chosen={resourceId}
            onChoose={setResourceId}
          />
        </Card>
      )}
    </Screen>
  );
}

export function MachineFileScreen({ blockId }: ScreenParams['MachineFile']) {
  const { t } = useTranslation('imports');
  const block = useRecords().get('block', blockId);
  const reading = useFilePreview<ProductionPreview>('production');
  const steps = [t('file.step'), t('site.step'), t('days.step')];
  if (!block) return <GoneScreen />;
  if (reading.preview)
    return (
      <Confirming steps={steps} block={block} preview={reading.preview} onBack={reading.reset} />
    );
  return (
    <FileStep
      title={t('machine.title')}
      subtitle={block.name}
      steps={steps}
      reading={reading}
      heading={t('machine.heading')}
      hint={t('machine.hint', { mb: importLimits.uploadMb.production })}
      formats={[t('machine.hpr'), t('machine.fpr')]}
    />
  );
}
