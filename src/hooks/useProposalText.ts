import { ProposalText } from '../domain/custody/proposalText';
import { usePreviewContext } from './useCustody';
import { usePeople } from './useFamily';
import { useFormatter } from './useFamilyTime';

export function useProposalText(): ProposalText {
  return new ProposalText(usePreviewContext(), usePeople(), useFormatter());
}
