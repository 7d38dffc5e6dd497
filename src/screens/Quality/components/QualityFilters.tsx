import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { facetsFor, type QualityFacet } from '@standmark/domain';
import { Field } from '@components/form/Field';
import { Choices } from '@components/shared/Choices';
import { FilterSheet } from '@components/shared/FilterSheet';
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

export function QualityFilters({ filter, count, onClose }: Props) {
  const { t } = useTranslation('quality');
  const facets = [...facetsFor(useActor()), 'verdict' as const];
  return (
    <FilterSheet showLabel={t('filter.show', { count })} onClear={filter.clear} onClose={onClose}>
      {facets.map((facet) => (
        <Facet key={facet} facet={facet} filter={filter} />
      ))}
    </FilterSheet>
  );
}
