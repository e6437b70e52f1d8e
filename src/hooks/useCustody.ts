import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DateRange } from '../domain/calendarDate';
import { listCalendarDays, type CalendarDay, type ProposalPreview } from '../domain/custody/calendarDays';
import { getNightDate } from '../domain/custody/custodyStatus';
import { previewSchedule, type PreviewContext } from '../domain/custody/previewProposal';
import { listOpenProposals, type Proposal } from '../domain/custody/proposals';
import type { Schedule } from '../domain/custody/types';
import { toWallTime } from '../domain/familyTime';
import { memoizeLast } from '../domain/memoize';
import { useFamily, useFamilyScope, useSchedule } from './useFamily';
import { useFormatter, useZone } from './useFamilyTime';

const createPreviewContext = memoizeLast(
  (schedule: Schedule, today: string, hasSecondParentJoined: boolean): PreviewContext => ({
    schedule,
    today,
    hasSecondParentJoined,
  }),
);

// Expiry depends only on the date and on whether last night is over, so two times a day stand for all.
const createPreviews = memoizeLast((context: PreviewContext, isLastNightOver: boolean): ProposalPreview[] =>
  listOpenProposals(context.schedule, { date: context.today, time: isLastNightOver ? '12:00' : '00:00' }).map(
    (proposal) => ({
      proposal,
      schedule: previewSchedule(context, proposal),
    }),
  ),
);

export function usePreviewContext(): PreviewContext {
  return createPreviewContext(useSchedule(), useFormatter().today, useFamily().hasSecondParentJoined);
}

function useProposalPreviews(): ProposalPreview[] {
  const context = usePreviewContext();
  const zone = useZone();
  const nightDate = useStore(useFamilyScope().clock, ({ minuteMs }) =>
    getNightDate(toWallTime(minuteMs, zone)),
  );
  return createPreviews(context, nightDate === context.today);
}

export function useOpenProposals(): Proposal[] {
  const previews = useProposalPreviews();
  return useMemo(() => previews.map(({ proposal }) => proposal), [previews]);
}

export function useCalendarDays({ from, to }: DateRange, childIds: string[]): CalendarDay[] {
  const schedule = useSchedule();
  const previews = useProposalPreviews();
  const childIdsKey = childIds.join();
  return useMemo(
    () => listCalendarDays(schedule, previews, childIdsKey.split(',').filter(Boolean), { from, to }),
    [schedule, previews, childIdsKey, from, to],
  );
}
