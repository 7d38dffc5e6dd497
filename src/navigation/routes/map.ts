import { hasWork } from '@standmark/domain';
import { MapScreen } from '@screens/Map/MapScreen';
import type { Routes, TabSpec } from './types';

export const mapTab: TabSpec = { name: 'Map', icon: 'map', root: MapScreen, isFor: hasWork };

export const mapRoutes: Routes = {};
