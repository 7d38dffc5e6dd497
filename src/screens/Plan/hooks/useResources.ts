import { useMemo } from 'react';
import { modules, resourceTypes, type Resource } from '@standmark/domain';
import { useActor, useRecords } from '@hooks/useRecords';
import { byName } from '@i18n/format';
import { resourceIcons } from '@theme/looks';

/** The resources of the enabled modules, with those of a kind together. */
export function useResources() {
  const records = useRecords();
  const { visibleModules } = useActor();
  return useMemo(
    () =>
      records
        .all('resource')
        .filter(({ module }) => visibleModules.includes(module))
        .sort(
          (a, b) =>
            modules.indexOf(a.module) - modules.indexOf(b.module) ||
            resourceTypes.indexOf(a.type) - resourceTypes.indexOf(b.type) ||
            byName(a, b),
        ),
    [records, visibleModules],
  );
}

export const resourceOption = ({ id, name, type }: Resource) => ({
  value: id,
  label: name,
  icon: resourceIcons[type],
});
