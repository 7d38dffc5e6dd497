import { useMemo } from 'react';
import { suggestedPlots, unmeasuredPoints, type BlockEvidence } from '@standmark/domain';
import { useActor } from '@hooks/useRecords';

/** The company's suggested points, for as long as a plot can change the result. */
export function useSuggestedPoints(
  { block, plots, takesPlots, assessment }: BlockEvidence,
  isWanted = true,
) {
  const { companyId } = useActor();
  const isOpen = isWanted && takesPlots && !assessment;
  const all = useMemo(
    () => (isOpen ? suggestedPlots(block, companyId) : []),
    [block, companyId, isOpen],
  );
  return useMemo(() => {
    const own = plots.filter((plot) => plot.byCompanyId === companyId);
    return { total: all.length, left: unmeasuredPoints(all, own) };
  }, [all, plots, companyId]);
}
