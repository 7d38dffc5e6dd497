import type { Unit } from '@standmark/domain';
import { formatNumber } from '@i18n/format';
import { i18n } from '@i18n/index';

/** A number with its unit, such as "96 m³". Small areas and quarter hours keep two decimals. */
export const quantityText = (value: number, unit: Unit | 'h' | 'm') =>
  `${formatNumber(value, unit === 'h' || value < 1 ? 2 : 1)} ${i18n.t(`unit.${unit}`)}`;
