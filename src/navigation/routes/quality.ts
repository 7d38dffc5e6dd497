import { hasWork } from '@standmark/domain';
import { later } from './later';
import type { Routes, TabSpec } from './types';

const Overview = later('OverviewScreen');

export const qualityTab: TabSpec = {
  name: 'Quality',
  icon: 'check-circle',
  root: later('QualityScreen'),
  isFor: hasWork,
  restingPane: () => Overview,
};

export const qualityRoutes: Routes = {
  BlockQuality: {
    component: later('BlockQualityScreen'),
    path: 'block/:blockId/quality',
  },
  Assessment: {
    component: later('AssessmentScreen'),
    path: 'block/:blockId/assessment',
    isForm: true,
  },
  QualityOverview: {
    component: Overview,
    path: 'overview',
  },
};
