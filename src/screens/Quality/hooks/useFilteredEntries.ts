import { useDeferredValue, useMemo, useState } from 'react';
import {
  facetValues,
  groupBy,
  qualityEntries,
  type QualityEntry,
  type QualityFacet,
  type Records,
} from '@standmark/domain';
import { useRecords } from '@hooks/useRecords';
import { compareNames } from '@i18n/format';
import { i18n } from '@i18n/index';

export interface FacetChoice {
  facet: QualityFacet;
  value: string;
  label: string;
}

function labelOf(records: Records, entry: QualityEntry, facet: QualityFacet, value: string) {
  switch (facet) {
    case 'workType':
      return i18n.t(`module.${entry.order.workType}`);
    case 'verdict':
      return entry.assessment && i18n.t(`verdict.${entry.assessment.verdict}`);
    case 'resource':
      // The assignment keeps the name of a resource that has since been deleted.
      return records
        .where('assignment', 'blockId', entry.id)
        .find(({ resourceId }) => resourceId === value)?.resourceName;
    default:
      return records.get('company', value)?.name;
  }
}

/** The blocks under each customer, work type, resource or verdict, by name. */
export function groupsOf(records: Records, entries: readonly QualityEntry[], facet: QualityFacet) {
  const pairs = entries.flatMap((entry) =>
    facetValues(records, entry, facet).map((value) => ({ value, entry })),
  );
  return [...groupBy(pairs, ({ value }) => value)]
    .map(([value, members]) => ({
      facet,
      value,
      label: (members[0] && labelOf(records, members[0].entry, facet, value)) ?? '',
      entries: members.map(({ entry }) => entry),
    }))
    .sort((a, b) => compareNames(a.label, b.label));
}

/** The blocks of the Quality tab, narrowed by at most one choice per facet. */
export function useFilteredEntries() {
  // The tab shows first, and then goes through its thousands of plots again.
  const records = useDeferredValue(useRecords());
  const [choices, setChoices] = useState<FacetChoice[]>([]);
  const all = useMemo(() => qualityEntries(records), [records]);
  const entries = useMemo(
    () =>
      all.filter((entry) =>
        choices.every(({ facet, value }) => facetValues(records, entry, facet).includes(value)),
      ),
    [all, choices, records],
  );
  const chosenIn = (facet: QualityFacet) => choices.find((each) => each.facet === facet)?.value;

  function toggle({ facet, value, label }: FacetChoice) {
    const others = choices.filter((each) => each.facet !== facet);
    setChoices(chosenIn(facet) === value ? others : [...others, { facet, value, label }]);
  }

  return {
    records,
    all,
    entries,
    chosenIn,
    toggle,
    clear: () => setChoices([]),
    chips: choices.map((choice) => ({ label: choice.label, onRemove: () => toggle(choice) })),
  };
}

export type FilteredEntries = ReturnType<typeof useFilteredEntries>;
