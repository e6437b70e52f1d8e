import { listDates, type CalendarDate, type DateRange } from '../calendarDate';
import { listHouseholds, type Household } from './custodyStatus';
import { getCustodyOwner } from './getCustodyOwner';
import { listHandovers, type SharedHandover } from './handovers';
import { isDecidedBy } from './previewProposal';
import type { Proposal } from './proposals';
import { resolveNight } from './resolveNight';
import type { Schedule } from './types';

export interface ProposalPreview {
  proposal: Proposal;
  /** The schedule with that proposal accepted. */
  schedule: Schedule;
}

export interface CalendarDay {
  date: CalendarDate;
  households: Household[];
  handovers: SharedHandover[];
  /** The open proposals that touch this night, each with the parent who would have it. */
  proposedNights: { proposal: Proposal; parentId: string }[];
}

/** An override or holiday touches every night that it covers; a pattern or a rule's end, only those it would change. */
function findProposedParentId(
  schedule: Schedule,
  preview: ProposalPreview,
  childIds: string[],
  date: CalendarDate,
): string | undefined {
  for (const childId of childIds) {
    const night = resolveNight(preview.schedule, childId, date);
    if (!night) continue;
    const isCovered = night.kind !== 'patterns' && isDecidedBy(night, preview.proposal);
    if (isCovered || night.parentId !== getCustodyOwner(schedule, childId, date)) return night.parentId;
  }
  return undefined;
}

export function listCalendarDays(
  schedule: Schedule,
  previews: ProposalPreview[],
  childIds: string[],
  range: DateRange,
): CalendarDay[] {
  return listDates(range).map((date) => ({
    date,
    households: listHouseholds(schedule, childIds, date),
    handovers: listHandovers(schedule, childIds, date).filter((handover) => handover.fromParentId),
    proposedNights: previews.flatMap((preview) => {
      const parentId = findProposedParentId(schedule, preview, childIds, date);
      return parentId ? [{ proposal: preview.proposal, parentId }] : [];
    }),
  }));
}

export interface Run<TItem> {
  first: TItem;
  startIndex: number;
  length: number;
}

/** Splits `items` into runs of neighbours that have the same key. */
export function listRuns<TItem>(items: TItem[], getKey: (item: TItem) => string | undefined): Run<TItem>[] {
  const runs: Run<TItem>[] = [];
  items.forEach((item, index) => {
    const lastRun = runs.at(-1);
    if (lastRun && getKey(lastRun.first) === getKey(item)) lastRun.length++;
    else runs.push({ first: item, startIndex: index, length: 1 });
  });
  return runs;
}
