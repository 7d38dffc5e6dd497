import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestDay, type BlockToPlan, type Resource } from '@standmark/domain';
import { DateInput } from '@components/form/DateField';
import { outputText } from '@components/plan/planText';
import { ShortList } from '@components/shared/ShortList';
import { Card, Divided } from '@components/shared/Card';
import { TickRow, toggled } from '@components/shared/Choices';
import { EmptyState } from '@components/shared/EmptyState';
import { NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted } from '@components/shared/ListRow';
import { StepHeader } from '@components/shared/StepHeader';
import { Text } from '@components/shared/Text';
import { useRecords } from '@hooks/useRecords';
import { today } from '@hooks/useToday';
import { BlockTick, matching, SelectAll } from '../BlockTick';
import { NoResources } from '../NoResources';

const steps = ['resources', 'work', 'preview'] as const;
export type Step = (typeof steps)[number];

export function Progress({ step }: { step: Step }) {
  const { t } = useTranslation('plan');
  return (
    <StepHeader
      steps={steps.map((name) => t(`propose.steps.${name}`))}
      current={steps.indexOf(step)}
    />
  );
}

interface Choosing {
  chosen: string[];
  onChange: (ids: string[]) => void;
}

export function ResourcesStep({
  resources,
  from,
  onFrom,
  chosen,
  onChange,
}: Choosing & { resources: Resource[]; from: string; onFrom: (day: string) => void }) {
  const { t } = useTranslation(['plan', 'common']);
  if (resources.length === 0) return <NoResources />;
  return (
    <Card>
      <DateInput
        label={t('propose.from')}
        value={from}
        onChange={(day) => day && onFrom(latestDay(today(), day))}
      />
      <Divided>
        <SelectAll ids={resources.map(({ id }) => id)} chosen={chosen} onChange={onChange} />
        {resources.map((resource) => (
          <TickRow
            key={resource.id}
            label={resource.name}
            hint={dotted(t(`common:module.${resource.module}`), outputText(resource))}
            checked={chosen.includes(resource.id)}
            onChange={() => onChange(toggled(chosen, resource.id))}
          />
        ))}
      </Divided>
    </Card>
  );
}

export function WorkStep({
  blocks,
  hint,
  chosen,
  onChange,
}: Choosing & { blocks: BlockToPlan[]; hint: string }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const [search, setSearch] = useState('');
  if (blocks.length === 0)
    return <EmptyState icon="check" title={t('propose.nothing')} hint={t('propose.nothingHint')} />;
  const found = matching(records, blocks, search);
  return (
    <>
      <SearchBar label={t('searchBlocks')} value={search} onChange={setSearch} />
      {found.length === 0 ? (
        <NoMatches />
      ) : (
        <Card>
          <Text variant="caption">{hint}</Text>
          <ShortList items={found} first={30}>
            {(shown) => (
              <Divided>
                <SelectAll ids={found.map(({ id }) => id)} chosen={chosen} onChange={onChange} />
                {shown.map((item) => (
                  <BlockTick
                    key={item.id}
                    records={records}
                    item={item}
                    checked={chosen.includes(item.id)}
                    onChange={() => onChange(toggled(chosen, item.id))}
                  />
                ))}
              </Divided>
            )}
          </ShortList>
        </Card>
      )}
    </>
  );
}
