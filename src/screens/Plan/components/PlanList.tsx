import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockToPlan, Resource } from '@standmark/domain';
import { PillTabs } from '@components/plan/PillTabs';
import { Column } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { useIsWide } from '@hooks/useIsWide';
import { sizes, spacing } from '@theme/tokens';
import { resourceOption } from '../hooks/useResources';
import { ResourceWork } from './ResourceWork';
import { UnplannedList } from './UnplannedList';

export const UNPLANNED = 'unplanned';

interface Props {
  resources: Resource[];
  unplanned: BlockToPlan[];
  /** Without one, the blocks that are not yet planned show. */
  resource?: Resource;
  onChoose: (pill: string) => void;
}

/** A pill per resource over its work. Unplanned blocks have a pill too, or a pane on a wide screen. */
export function PlanList({ resources, unplanned, resource, onChoose }: Props) {
  const { t } = useTranslation('plan');
  const isWide = useIsWide();
  const unplannedPill = {
    value: UNPLANNED,
    label: dotted(t('unplanned.title'), String(unplanned.length)),
  };
  return (
    <>
      <PillTabs
        look="rail"
        label={t('resources')}
        options={[...(isWide ? [] : [unplannedPill]), ...resources.map(resourceOption)]}
        chosen={resource?.id ?? UNPLANNED}
        onChoose={onChoose}
      />
      <View style={styles.panes}>
        {resource && (
          <Column gap="none" grow>
            <ResourceWork key={resource.id} resource={resource} />
          </Column>
        )}
        {(isWide || !resource) && (
          <UnplannedList blocks={unplanned} style={isWide ? styles.beside : styles.alone} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1, marginHorizontal: spacing.lg },
  beside: { width: sizes.listPane, maxWidth: '42%', marginRight: spacing.lg },
});
