import { totalAreaHa } from '@standmark/domain';
import { i18n } from '@i18n/index';
import { formatNumber } from '@i18n/format';

/** Four digits, and never less than hundredths: within 0.05 % of the measured area. */
export const importedArea = (areaHa: number) =>
  Number(areaHa >= 10 ? areaHa.toFixed(2) : areaHa.toPrecision(4));

export function areaText(blocks: readonly { areaHa: number }[]) {
  const areaHa = totalAreaHa(blocks);
  return `${formatNumber(areaHa, areaHa < 0.1 ? 4 : 2)}\u00A0${i18n.t('unit.ha')}`;
}

export const volumeText = (m3: number) => `${formatNumber(m3, 2)}\u00A0${i18n.t('unit.m3')}`;
