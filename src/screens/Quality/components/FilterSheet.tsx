import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { facetsFor, type QualityFacet } from '@standmark/domain';
import { Field } from '@components/form/Field';
import { Button } from '@components/shared/Button';
import { Choices } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { useActor } from '@hooks/useRecords';
import { groupsOf, type FilteredEntries } from '../hooks/useFilteredEntries';

function Facet({ facet, filter }: { facet: QualityFacet; filter: FilteredEntries }) {
  const { t } = useTranslation('quality');
  const { records, all } = filter;
  const groups = useMemo(() => groupsOf(records, all, facet), [records, all, facet]);
  if (groups.length === 0) return null;
  return (
    <Field label={t(`filter.${facet}`)}>
      <Choices<string>
        look="pills"
        label={t(`filter.${facet}`)}
        options={groups}
        chosen={filter.chosenIn(facet)}
        onChoose={(chosen) => groups.filter(({ value }) => value === chosen).forEach(filter.toggle)}
      />
    </Field>
  );
}

interface Props {
  filter: FilteredEntries;
  count: number;
  onClose: () => void;
}

export function FilterSheet({ filter, count, onClose }: Props) {
  const { t } = useTranslation(['quality', 'common']);
  const facets = [...facetsFor(useActor()), 'verdict' as const];
  const footer = (
    <Row>
      <Button grow kind="secondary" label={t('common:action.clearAll')} onPress={filter.clear} />
      <Button grow label={t('filter.show', { count })} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('common:action.filters')} onClose={onClose} footer={footer}>
      {facets.map((facet) => (
        <Facet key={facet} facet={facet} filter={filter} />
      ))}
    </Sheet>
  );
}
