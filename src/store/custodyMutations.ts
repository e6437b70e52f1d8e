import type { Proposal, ProposalContent } from '../domain/custody/proposals';
import type { Effect, MutationRequest } from '../sync/mutation';
import type { SyncEngine } from '../sync/SyncEngine';

export type Decision = 'accept' | 'decline' | 'withdraw';

const operationSuffixes = {
  patterns: 'Pattern',
  overrides: 'Override',
  holidayRules: 'HolidayRule',
} as const;
const decisionDescriptions = {
  accept: 'Your answer to a proposal',
  decline: 'Your answer to a proposal',
  withdraw: 'Withdrawing your proposal',
};

/** The server reads the input fields of each record and ignores the rest. */
function getRequest(
  proposal: ProposalContent,
): Pick<MutationRequest, 'operationId' | 'params' | 'body' | 'description'> {
  const { note, replyBy } = proposal.records[0];
  switch (proposal.kind) {
    case 'patterns':
      return { operationId: 'proposePattern', body: proposal.records[0], description: 'Your pattern' };
    case 'overrides':
      return proposal.records.length === 1
        ? { operationId: 'proposeOverride', body: proposal.records[0], description: 'Your override' }
        : {
            operationId: 'proposeExchange',
            body: { note, replyBy, overrides: proposal.records },
            description: 'Your exchange',
          };
    case 'holidayRules': {
      const [{ id, endsRuleId, startDate, name }] = proposal.records;
      return endsRuleId
        ? {
            operationId: 'proposeHolidayRuleEnd',
            params: { id: endsRuleId },
            body: { id, startDate, note, replyBy },
            description: `Ending ${name}`,
          }
        : {
            operationId: 'proposeHolidayRules',
            body: { note, replyBy, rules: proposal.records },
            description: 'Your holiday proposal',
          };
    }
  }
}

/** The records show as proposed until the server confirms them, so a queued proposal changes no tint. */
export function submitProposal(
  engine: SyncEngine,
  proposal: ProposalContent,
  summary: string,
): Promise<void> {
  const effects = proposal.records.map(
    (record) => ({ action: 'create', type: proposal.kind, id: record.id, record }) as Effect,
  );
  return engine.enqueue({
    ...getRequest(proposal),
    effects,
    typedText: [summary, proposal.records[0].note].filter(Boolean).join('\n'),
  });
}

export function decideProposal(
  engine: SyncEngine,
  { id, kind }: Proposal,
  decision: Decision,
): Promise<void> {
  return engine.enqueue({
    operationId: `${decision}${operationSuffixes[kind]}`,
    params: { id },
    effects: [{ action: 'update', type: kind, id }],
    description: decisionDescriptions[decision],
  });
}
