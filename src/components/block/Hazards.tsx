import { useTranslation } from 'react-i18next';
import { hazardsOf } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Column } from '@components/shared/Layout';
import { useRecords } from '@hooks/useRecords';
import { noteKindLooks } from '@theme/looks';

/** A block's hazards and protected spots, or nothing when it has none. */
export function Hazards({ blockId }: { blockId: string }) {
  const { t } = useTranslation();
  const hazards = hazardsOf(useRecords(), blockId);
  if (hazards.length === 0) return null;
  return (
    <Column gap="sm" testID="hazards">
      {hazards.map(({ id, kind, text }) => (
        <Banner
          key={id}
          tone={kind === 'hazard' ? 'danger' : 'warning'}
          icon={noteKindLooks[kind].icon}
          message={`${t(`noteKind.${kind}`)}: ${text}`}
        />
      ))}
    </Column>
  );
}
