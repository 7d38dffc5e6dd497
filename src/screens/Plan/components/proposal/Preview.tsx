import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  plannedWork,
  withEdit,
  type NewAssignment,
  type Records,
  type WorkProposal,
} from '@standmark/domain';
import { PillTabs } from '@components/plan/PillTabs';
import { ShortList } from '@components/shared/ShortList';
import { DragArea } from '@components/plan/timeline/Drag';
import { TIMELINE_FROM } from '@components/plan/timeline/layout';
import { Timeline } from '@components/plan/timeline/Timeline';
import { WorkSummary } from '@components/plan/WorkSummary';
import { Card } from '@components/shared/Card';
import { Icon } from '@components/shared/Icon';
import { Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { useRecords } from '@hooks/useRecords';
import { spacing } from '@theme/tokens';
import { resourceOption } from '../../hooks/useResources';
import { AdjustSheet } from './AdjustSheet';
import { RouteMap } from './RouteMap';

interface Props {
  proposal: WorkProposal;
  /** The proposed work with the planner's edits. */
  put: NewAssignment[];
  onEdit: Dispatch<SetStateAction<NewAssignment[]>>;
}

/** Proposed work among the rest of the plan: on a timeline, or as a list on a phone, and on the map. */
export function Preview({ proposal, put, onEdit }: Props) {
  const { t } = useTranslation('plan');
  const saved = useRecords();
  const { width, height } = useWindowDimensions();
  const records = useMemo(() => withEdit(saved, { put }), [saved, put]);
  const resources = useMemo(
    () => proposal.input.resources.flatMap(({ id }) => saved.get('resource', id) ?? []),
    [saved, proposal],
  );
  const isLocked = useMemo(() => {
    const proposed = new Set(put.map(({ id }) => id));
    return (id: string) => !proposed.has(id);
  }, [put]);
  const onMove = useCallback(
    (moveIn: (latest: Records) => NewAssignment | undefined) => {
      const moved = moveIn(records);
      onEdit((all) => all.map((work) => (work.id === moved?.id ? moved : work)));
    },
    [records, onEdit],
  );

  const countOn = (id: string) => put.filter(({ resourceId }) => resourceId === id).length;
  const [resourceId, setResourceId] = useState(() => resources.find(({ id }) => countOn(id))?.id);
  const [openId, open] = useState<string>();
  const resource = saved.get('resource', resourceId);
  const opened = openId && !isLocked(openId) ? records.get('assignment', openId) : undefined;
  const hasRoom = width >= TIMELINE_FROM;
  if (!resource) return null;
  return (
    <>
      {hasRoom && (
        <DragArea>
          <Timeline
            {...{ records, resources, isLocked, onMove }}
            hint={t('timeline.previewHint')}
            opensAt={put.map(({ start }) => start).sort()[0]}
            onOpen={open}
            style={{ maxHeight: 0.75 * height }}
          />
        </DragArea>
      )}
      <View style={styles.pills}>
        <PillTabs
          look="rail"
          label={t('propose.routes')}
          options={resources.map((each) => ({
            ...resourceOption(each),
            label: dotted(each.name, String(countOn(each.id))),
          }))}
          chosen={resource.id}
          onChoose={setResourceId}
        />
      </View>
      <RouteMap records={records} proposal={proposal} resource={resource} />
      {!hasRoom && (
        <ShortList
          items={plannedWork(records, resource.id).filter(({ id }) => !isLocked(id))}
          first={15}
        >
          {(shown) =>
            shown.map((work) => (
              <Card key={work.id} onPress={() => open(work.id)}>
                <Row>
                  <WorkSummary records={records} work={work} />
                  <Icon name="edit-2" size={18} ink="secondary" />
                </Row>
              </Card>
            ))
          }
        </ShortList>
      )}
      {opened && (
        <AdjustSheet
          records={records}
          resources={resources}
          work={opened}
          onChange={(work) => onMove(() => work)}
          onLeaveOut={() => onEdit(put.filter(({ blockId }) => blockId !== opened.blockId))}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
