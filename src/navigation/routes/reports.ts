import type { Routes } from './types';

export const reportsRoutes: Routes = {};
