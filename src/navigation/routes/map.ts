import { hasWork } from '@standmark/domain';
import { MapScreen } from '@screens/Map/MapScreen';
import type { TabSpec } from './types';

export const mapTab: TabSpec = { name: 'Map', icon: 'map', root: MapScreen, isFor: hasWork };
