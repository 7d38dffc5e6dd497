import { useEffect, useState } from 'react';
import { proposeWork, type ProposalRequest, type WorkProposal } from '@standmark/domain';
import { newId } from '@store/services';
import { replica } from '@store/workspace';

/** Searches for a plan while the component is mounted; unmounting cancels the search. */
export function useProposal(request: ProposalRequest) {
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<{ proposal?: WorkProposal; error?: unknown }>({});
  useEffect(() => {
    const search = new AbortController();
    const { signal } = search;
    proposeWork(replica().view.records, request, { signal, newId, onProgress: setProgress }).then(
      (proposal) => setOutcome({ proposal }),
      (error: unknown) => !signal.aborted && setOutcome({ error }),
    );
    return () => search.abort();
  }, [request]);
  return { progress, ...outcome };
}
