import { hasWork } from '@standmark/domain';
import { QualityScreen } from '@screens/Quality/QualityScreen';
import type { Routes, TabSpec } from './types';

export const qualityTab: TabSpec = {
  name: 'Quality',
  icon: 'check-circle',
  root: QualityScreen,
  isFor: hasWork,
  isList: true,
};

export const qualityRoutes: Routes = {};
