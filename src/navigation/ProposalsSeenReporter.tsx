import { useEffect } from 'react';
import { useOpenProposals } from '../hooks/useCustody';
import { useFamilyScope, useSyncState } from '../hooks/useFamily';
import { useIsOnScreen } from './useIsOnScreen';

/** Mounted in the tabs that list open proposals. It stops the server's follow-up e-mail about them. */
export function ProposalsSeenReporter(): null {
  const { api, identity } = useFamilyScope();
  const isOnScreen = useIsOnScreen();
  const isOnline = useSyncState((state) => state.isOnline);
  const until = useOpenProposals().find(({ records }) => records[0].proposedBy !== identity.parentId)
    ?.records[0].createdAt;

  useEffect(() => {
    // A lost report costs one needless e-mail, and is repeated when the connection returns.
    if (until && isOnScreen && isOnline)
      api.call('markProposalsSeen', { body: { until } }).catch(() => undefined);
  }, [api, until, isOnScreen, isOnline]);
  return null;
}
