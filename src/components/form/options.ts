import type { Module } from '@standmark/domain';
import { i18n } from '@i18n/index';
import { moduleIcons } from '@theme/looks';

export const moduleOptions = (modules: readonly Module[]) =>
  modules.map((value) => ({ value, label: i18n.t(`module.${value}`), icon: moduleIcons[value] }));
