import type { Stage } from '@standmark/domain';
import { resourceIcons, type Look } from '@theme/looks';

export const stageLooks: Record<Stage, Look> = {
  cut: { icon: resourceIcons.harvester, tone: 'accent' },
  roadside: { icon: resourceIcons.forwarder, tone: 'info' },
};
