import type { PlanFlag, Records } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { flagText } from './planText';

/** For a wrapping `Row`. */
export const FlagBadges = ({ records, flags }: { records: Records; flags: PlanFlag[] }) =>
  flags.map((flag, index) => (
    <Badge key={index} icon="alert-triangle" tone="danger" label={flagText(records, flag)} />
  ));
