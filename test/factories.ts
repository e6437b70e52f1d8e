import { randomUUID } from 'node:crypto';

/** Saturday 9 January 2027, 09:00 in London. */
export const NOW = '2027-01-09T09:00:00.000Z';
export const britishLocale = {
  languageTag: 'en-GB',
  timeZone: 'Europe/London',
  currency: 'GBP',
  decimalSeparator: '.',
  firstWeekday: 1,
  uses24HourClock: false,
};

/** The fields that every record has. The parents' ids are A and B, and the children's are mia and leo. */
export function buildRecord<TFields>(fields: TFields) {
  return { id: randomUUID() as string, familyId: 'family', createdAt: NOW, updatedAt: NOW, ...fields };
}

function buildProposal<TFields>(fields: TFields) {
  const agreement = {
    status: 'accepted',
    proposedBy: 'A',
    decidedBy: 'B',
    decidedAt: '2015-01-01T00:00:00.000Z',
  } as const;
  return buildRecord({
    ...agreement,
    childIds: ['mia', 'leo'],
    note: '',
    replyBy: null,
    handoverLocation: '',
    ...fields,
  });
}

export const proposedBySam = {
  status: 'proposed',
  proposedBy: 'B',
  decidedBy: null,
  decidedAt: null,
} as const;

export function buildPattern(startDate: string, letters = 'AAAAAAABBBBBBB', fields = {}) {
  const defaults = {
    type: 'custom',
    monthlyWeekends: null,
    handoverTime: '18:00',
    weekdayHandoverTimes: [],
    firstPatternChildIds: [],
  };
  return buildProposal({
    ...defaults,
    startDate,
    effectiveFrom: startDate,
    sequence: [...letters],
    ...fields,
  });
}

export function buildOverride(from: string, to: string, parentId: string, fields = {}) {
  return buildProposal({ from, to, parentId, name: '', startTime: null, endTime: null, ...fields });
}

export function buildHolidayRule(fields = {}) {
  return buildProposal({
    name: 'Christmas',
    anchor: { type: 'fixed_date', month: 12, day: 25 },
    offsetDays: 0,
    nightCount: 1,
    evenYearParentId: 'A',
    oddYearParentId: 'B',
    startTime: null,
    endTime: null,
    startDate: '2015-01-01',
    effectiveFrom: '2015-01-01',
    endsRuleId: null,
    ...fields,
  });
}

export function buildSchedule(records = {}) {
  return { patterns: [], overrides: [], holidayRules: [], ...records };
}

/** Alex (A) and Sam (B) with Mia and Leo. */
export function buildFamilyRecords() {
  const parent = { status: 'active', joinedAt: '2026-01-01T00:00:00.000Z', invitedBy: null, purgeAt: null };
  const ownSettings = { timezone: 'Europe/London', pushEnabled: true, emailEnabled: true, mutedTopics: [] };
  return {
    families: [
      buildRecord({
        id: 'family',
        name: 'Oak Family',
        currency: 'GBP',
        timezone: 'Europe/London',
        parentIds: ['A', 'B'],
        hasSecondParentJoined: true,
      }),
    ],
    parents: [
      buildRecord({
        ...parent,
        ...ownSettings,
        id: 'A',
        displayName: 'Alex',
        nameForChildren: 'Mum',
        color: '#1D64D8',
      }),
      buildRecord({ ...parent, id: 'B', displayName: 'Sam', nameForChildren: 'Dad', color: '#C2410C' }),
    ],
    children: [
      buildRecord({ id: 'mia', name: 'Mia', birthYear: 2020, avatar: '🦊', archivedAt: null }),
      buildRecord({ id: 'leo', name: 'Leo', birthYear: 2015, avatar: '🐻', archivedAt: null }),
    ],
  };
}
