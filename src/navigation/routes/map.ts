import { hasWork } from '@standmark/domain';
import { later } from './later';
import type { TabSpec } from './types';

export const mapTab: TabSpec = {
  name: 'Map',
  icon: 'map',
  root: later('MapScreen'),
  isFor: hasWork,
};
