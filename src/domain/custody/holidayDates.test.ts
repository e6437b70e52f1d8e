import { getAnchorDate } from './holidayDates';

const thanksgiving = { type: 'nth_weekday', month: 11, weekday: 4, occurrence: 4 } as const;

it.each(['2026-11-26', '2027-11-25', '2028-11-23'])('finds Thanksgiving on %s', (date) => {
  expect(getAnchorDate(thanksgiving, parseInt(date))).toBe(date);
});

it.each(['2027-05-31', '2026-05-25'])('finds the last Monday of May on %s', (date) => {
  expect(getAnchorDate({ type: 'nth_weekday', month: 5, weekday: 1, occurrence: -1 }, parseInt(date))).toBe(
    date,
  );
});

it.each(['2026-04-05', '2027-03-28', '2038-04-25', '1981-04-19', '2049-04-18', '2008-03-23'])(
  'finds Easter on %s',
  (date) => {
    expect(getAnchorDate({ type: 'easter' }, parseInt(date))).toBe(date);
  },
);

it.each(['2027-02-28', '2028-02-29'])('puts a 29 February anchor on %s', (date) => {
  expect(getAnchorDate({ type: 'fixed_date', month: 2, day: 29 }, parseInt(date))).toBe(date);
});
