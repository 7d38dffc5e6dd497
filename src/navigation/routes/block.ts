import type { Routes } from './types';

export const blockRoutes: Routes = {};
