import { buildEvent } from '../../../test/eventFactories';
import { buildExpense, buildSettlement } from '../../../test/expenseFactories';
import {
  britishLocale,
  buildFamilyRecords,
  buildHolidayRule,
  buildOverride,
  buildPattern,
  buildSchedule,
  NOW,
} from '../../../test/factories';
import { ProposalText } from '../custody/proposalText';
import { Formatter } from '../formatter';
import { People } from '../people';
import { describeActivity, groupActivity } from './describeActivity';

const { families, parents, children } = buildFamilyRecords();
const people = new People(families[0], parents, children, 'A');
const formatter = new Formatter(
  britishLocale,
  { name: 'Europe/London', fallbackOffsetMinutes: 0 },
  '2027-01-09',
);
const proposalText = new ProposalText(
  { schedule: buildSchedule(), today: formatter.today, hasSecondParentJoined: true },
  people,
  formatter,
);

const buildEntry = (fields) => ({
  id: 1,
  actorId: 'B',
  recordId: 'id',
  previous: null,
  current: null,
  createdAt: NOW,
  ...fields,
});
const describeEntry = (fields) => describeActivity(buildEntry(fields), { people, formatter, proposalText });
const override = buildOverride('2027-01-22', '2027-01-23', 'B');

it.each([
  ['patterns', 'created', buildPattern('2027-01-04'), 'Sam proposed a pattern'],
  ['overrides', 'declined', override, 'Sam declined an override'],
  ['overrides', 'accepted', { ...override, proposedBy: 'B' }, 'Sam applied an override'],
  ['holidayRules', 'withdrawn', buildHolidayRule(), 'Sam withdrew the holiday “Christmas”'],
  ['events', 'created', buildEvent({ title: '$& %' }), 'Sam added the event “$& %”'],
  ['children', 'archived', children[0], 'Sam deleted Mia’s profile'],
  ['expenses', 'disputed', buildExpense({ description: 'Shoes' }), 'Sam disputed the expense “Shoes”'],
  ['settlements', 'reopened', buildSettlement(), 'Sam marked a payment as not received'],
  ['families', 'timezone_proposed', families[0], 'Sam proposed a time zone change'],
  ['unknownType', 'unknown_action', {}, 'Sam changed a record'],
])('words %s %s', (recordType, action, current, title) => {
  expect(describeEntry({ recordType, action, current }).title).toBe(title);
});

it('lists only the changed values of an edit', () => {
  const previous = buildEvent();
  expect(
    describeEntry({
      recordType: 'events',
      action: 'updated',
      previous,
      current: { ...previous, location: 'Clinic' },
    }).values,
  ).toEqual([{ label: 'Place', previousText: 'None', text: 'Clinic' }]);
});

it('keeps the values of a deleted record', () => {
  expect(
    describeEntry({ recordType: 'events', action: 'deleted', previous: buildEvent() }).values,
  ).toContainEqual({ label: 'Time', text: '3:00\u00A0pm' });
});

it('reports a changed PIN without its hash', () => {
  const [previous, current] = ['old', 'new'].map((pinHash) => ({ ...children[0], pinHash }));
  expect(describeEntry({ recordType: 'children', action: 'updated', previous, current }).values).toEqual([
    { label: 'PIN', text: 'Changed' },
  ]);
});

it('names the time zone that was declined', () => {
  const previous = { ...families[0], proposedTimezone: 'Europe/Paris' };
  expect(
    describeEntry({ recordType: 'families', action: 'timezone_declined', previous, current: families[0] })
      .values,
  ).toContainEqual({ label: 'Proposed', text: 'Europe/Paris' });
});

it('groups the dates of a repeating event that one write added', () => {
  const entries = ['series', 'series', null, null].map((seriesId, id) =>
    buildEntry({ id, action: 'created', current: buildEvent({ seriesId }) }),
  );
  expect(groupActivity(entries).map((group) => group.length)).toEqual([2, 1, 1]);
});
