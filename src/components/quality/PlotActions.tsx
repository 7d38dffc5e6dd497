import { useTranslation } from 'react-i18next';
import { isContractor, type Block } from '@standmark/domain';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';

/** "Measure plot" and, for the contractor on a block that is done, "Final assessment". */
export function PlotActions({ block: { id: blockId, state } }: { block: Block }) {
  const { t } = useTranslation('quality');
  const mayAssess = isContractor(useActor()) && state === 'done';
  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon={mayAssess ? undefined : 'plus'}
        label={t('plots.measure')}
        onPress={() => go.to('Plot', { blockId })}
      />
      {mayAssess && (
        <Button
          grow
          label={t('assessment.title')}
          onPress={() => go.to('Assessment', { blockId })}
        />
      )}
    </Row>
  );
}
