import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '@standmark/domain';
import { plotPin } from '@components/map/features';
import type { MapPin } from '@components/map/types';
import { useAfterFirstFrame } from '@hooks/useAfterFirstFrame';
import { useActor } from '@hooks/useRecords';
import { sideTones } from './looks';
import { useEvidence } from './useEvidence';
import { useSuggestedPoints } from './useSuggestedPoints';

/** Measured plots as numbered pins in their side's colour, and the points still to measure. */
export function usePlotPins(block: Block): MapPin[] {
  const { t } = useTranslation('quality');
  const { kind } = useActor();
  const evidence = useEvidence(block);
  // A map is blank in its first frame, which need not wait for the points to be laid out.
  const { left } = useSuggestedPoints(evidence, useAfterFirstFrame());
  return useMemo(
    () => [
      ...left.map((position): MapPin => ({
        id: `suggested:${position.lat}:${position.lng}`,
        position,
        tone: sideTones[kind],
        title: t('point.name'),
        icon: 'plus',
        hollow: true,
      })),
      ...evidence.plots.map((plot) => ({
        ...plotPin(plot, plot.number),
        tone: sideTones[plot.side],
      })),
    ],
    [left, evidence, kind, t],
  );
}
