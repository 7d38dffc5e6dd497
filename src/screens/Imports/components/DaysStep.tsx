import { useTranslation } from 'react-i18next';
import type { MachineOnBlock, ProductionSite } from '@standmark/domain';
import { volumeText } from '@components/imports/amounts';
import { totalOf } from '@components/imports/LogSplit';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { CardList } from '@components/shared/CardList';
import { dotted } from '@components/shared/ListRow';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { useAction } from '@hooks/useAction';
import { go } from '@services/navigator';
import { useDayEntries } from '../hooks/useDayEntries';
import { DayCard } from './DayCard';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'onBack'> {
  steps: string[];
  site: ProductionSite;
  machine: MachineOnBlock;
}

export function DaysStep({ steps, site, machine, ...screen }: Props) {
  const { t } = useTranslation('imports');
  const { entries, included, saveAll } = useDayEntries(site, machine);
  const saving = useAction();
  const total = totalOf(included.map(({ day }) => day));
  const footer = (
    <>
      <ProblemBanner error={saving.error} />
      <Button
        icon="check"
        label={dotted(t('days.save', { count: included.length }), volumeText(total))}
        busy={saving.isBusy}
        disabled={included.length === 0}
        onPress={() => saving.run(() => saveAll().then(go.back))}
      />
    </>
  );
  return (
    <Screen {...screen} scroll={false} footer={footer}>
      <CardList
        items={entries}
        header={<StepHeader steps={steps} current={2} />}
        renderItem={(entry) => (
          <DayCard kind={machine.kind} entry={entry} showsProblems={saving.error !== undefined} />
        )}
      />
    </Screen>
  );
}
