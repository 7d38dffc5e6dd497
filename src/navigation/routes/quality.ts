import { hasWork } from '@standmark/domain';
import { QualityScreen } from '@screens/Quality/QualityScreen';
import { lazyScreen } from '@services/lazyScreen';
import type { Routes, TabSpec } from './types';

const screens = () => import('@screens/Quality/detailScreens');
const Overview = lazyScreen(async () => (await screens()).OverviewScreen);

export const qualityTab: TabSpec = {
  name: 'Quality',
  icon: 'check-circle',
  root: QualityScreen,
  isFor: hasWork,
  restingPane: () => Overview,
};

export const qualityRoutes: Routes = {
  BlockQuality: {
    component: lazyScreen(async () => (await screens()).BlockQualityScreen),
    path: 'block/:blockId/quality',
  },
  Assessment: {
    component: lazyScreen(async () => (await screens()).AssessmentScreen),
    path: 'block/:blockId/assessment',
    isForm: true,
  },
  QualityOverview: {
    component: Overview,
    path: 'overview',
  },
};
