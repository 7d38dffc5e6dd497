import type { Routes } from './types';

export const syncRoutes: Routes = {};
