import {
  britishLocale,
  buildFamilyRecords,
  buildHolidayRule,
  buildSchedule,
  proposedBySam,
} from '../../../test/factories';
import { Formatter } from '../formatter';
import { People } from '../people';
import { ProposalText } from './proposalText';

function createProposalText(today) {
  const { families, parents, children } = buildFamilyRecords();
  return new ProposalText(
    { schedule: buildSchedule(), today, hasSecondParentJoined: true },
    new People(families[0], parents, children, 'A'),
    new Formatter(britishLocale, { name: 'Europe/London', fallbackOffsetMinutes: 0 }, today),
  );
}

it.each([
  ['2027-12-24', '2027-12-25'],
  ['2027-12-25', '2028-12-24'],
])('starts 24–25 December, proposed on %s, on %s', (today, expectedDate) => {
  const rule = buildHolidayRule({
    ...proposedBySam,
    offsetDays: -1,
    nightCount: 2,
    startDate: today,
    effectiveFrom: null,
  });
  expect(createProposalText(today).listOccurrences(rule)[0].from).toBe(expectedDate);
});

it("gives next year's dates for a template that has passed", () => {
  const template = { anchor: { type: 'easter' }, offsetDays: -2, nightCount: 3 };
  expect(createProposalText('2027-06-01').describeTemplate(template)).toBe('Next: 14–16 Apr 2028');
});
