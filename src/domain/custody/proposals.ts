import type { CalendarDate } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import type { WallTime } from '../familyTime';
import { memoizeByReference } from '../memoize';
import { getNightDate } from './custodyStatus';
import type { HolidayRule, Override, Pattern, Schedule } from './types';

type NonEmpty<TItem> = [TItem, ...TItem[]];

/** The records that are accepted or declined together. */
export type ProposalContent =
  | { kind: 'patterns'; records: NonEmpty<Pattern> }
  | { kind: 'overrides'; records: NonEmpty<Override> }
  | { kind: 'holidayRules'; records: NonEmpty<HolidayRule> };

export type Proposal = ProposalContent & { id: string };
export type ProposalStatus = Pattern['status'] | 'expired';

type ProposalRecord = Pattern | Override | HolidayRule;

export const getProposalId = ({ id, groupId }: ProposalRecord): string => groupId ?? id;

function groupRecords<TRecord extends ProposalRecord>(
  records: TRecord[],
): { id: string; records: NonEmpty<TRecord> }[] {
  const getOrderKey = (record: TRecord): string =>
    'from' in record ? record.from : 'name' in record ? record.name : '';
  return [...groupBy(records, getProposalId)].map(([id, group]) => ({
    id,
    records: group.length > 1 ? (sortBy(group, getOrderKey) as NonEmpty<TRecord>) : group,
  }));
}

function buildProposals({ patterns, overrides, holidayRules }: Schedule): Proposal[] {
  const proposals: Proposal[] = [
    ...groupRecords(patterns).map((group) => ({ ...group, kind: 'patterns' as const })),
    ...groupRecords(overrides).map((group) => ({ ...group, kind: 'overrides' as const })),
    ...groupRecords(holidayRules).map((group) => ({ ...group, kind: 'holidayRules' as const })),
  ];
  return sortBy(proposals, ({ records }) => records[0].createdAt, 'desc');
}

/** Every proposal, the latest first. */
export const listProposals = memoizeByReference(buildProposals);

function listMatchingProposals(
  { patterns, overrides, holidayRules }: Schedule,
  isMatch: (record: ProposalRecord) => boolean,
): Proposal[] {
  return buildProposals({
    patterns: patterns.filter(isMatch),
    overrides: overrides.filter(isMatch),
    holidayRules: holidayRules.filter(isMatch),
  });
}

export function findProposal(schedule: Schedule, id: string): Proposal | undefined {
  return listMatchingProposals(schedule, (record) => getProposalId(record) === id)[0];
}

const listUnanswered = memoizeByReference((schedule: Schedule) =>
  listMatchingProposals(schedule, ({ status }) => status === 'proposed'),
);

export function getProposalStatus(proposal: ProposalContent, now: WallTime): ProposalStatus {
  const { status, replyBy } = proposal.records[0];
  if (status !== 'proposed') return status;
  const isPastLastNight =
    proposal.kind === 'overrides' && proposal.records.some(({ to }) => to < getNightDate(now));
  return isPastLastNight || (replyBy && replyBy < now.date) ? 'expired' : 'proposed';
}

/** The proposals that can still be answered. */
export function listOpenProposals(schedule: Schedule, now: WallTime): Proposal[] {
  return listUnanswered(schedule).filter((proposal) => getProposalStatus(proposal, now) === 'proposed');
}

export function getProposalChildIds({ records }: ProposalContent): string[] {
  return [...new Set(records.flatMap((record) => record.childIds))];
}

export function getFirstProposedDate(proposal: ProposalContent): CalendarDate {
  return proposal.kind === 'overrides'
    ? (proposal.records.map(({ from }) => from).sort()[0] as CalendarDate)
    : proposal.records[0].startDate;
}
