import ICAL from 'ical.js';
import { buildEvent } from '../../../test/eventFactories';
import {
  britishLocale,
  buildFamilyRecords,
  buildHolidayRule,
  buildOverride,
  buildPattern,
  buildSchedule,
  NOW,
  proposedBySam,
} from '../../../test/factories';
import { addDays, getYearRange, listDates } from '../calendarDate';
import { getCustodyOwner } from '../custody/getCustodyOwner';
import { toInstant } from '../familyTime';
import { Formatter } from '../formatter';
import { People } from '../people';
import { listCalendarEntries } from './calendarEntries';
import { getFridgeMonth } from './fridgeMonth';
import { renderFridgePage } from './renderFridgePage';
import { renderIcs } from './renderIcs';

const { families, parents, children } = buildFamilyRecords();
const people = new People(families[0], parents, children, 'A');
const london = { name: 'Europe/London', fallbackOffsetMinutes: 0 };
const YEAR = getYearRange(2027);
const alternateWeeks = buildSchedule({ patterns: [buildPattern('2027-01-04')] });

const buildSource = (fields = {}) => ({
  schedule: buildSchedule(),
  events: [],
  people,
  zone: london,
  ...fields,
});
const createIcs = (fields, range = YEAR) => renderIcs(listCalendarEntries(buildSource(fields), range), NOW);
const parseEvents = (ics: string) =>
  new ICAL.Component(ICAL.parse(ics))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
const listTimes = (ics: string) =>
  parseEvents(ics).map(({ startDate, endDate }) => `${startDate} ${endDate}`);

describe('the .ics file', () => {
  it.each(['Europe/London', 'America/New_York', 'Australia/Sydney'])(
    'agrees with getCustodyOwner on every night of a year in %s',
    (name) => {
      const zone = { name, fallbackOffsetMinutes: 0 };
      const schedule = buildSchedule({
        patterns: [buildPattern('2027-01-04', 'AABBAAABBAABBB')],
        overrides: [
          buildOverride('2027-03-27', '2027-03-28', 'A', { childIds: ['mia'], startTime: '09:00' }),
          buildOverride('2027-10-30', '2027-10-30', 'B', { endTime: '12:00' }),
          buildOverride('2027-06-01', '2027-06-20', 'B', proposedBySam),
        ],
        holidayRules: [buildHolidayRule()],
      });
      const blocks = parseEvents(createIcs({ schedule, zone })).map(({ summary, startDate, endDate }) => ({
        summary,
        start: startDate.toJSDate().toISOString(),
        end: endDate.toJSDate().toISOString(),
      }));

      for (const child of children) {
        for (const date of listDates(YEAR)) {
          const night = toInstant({ date: addDays(date, 1), time: '03:00' }, zone);
          const owners = blocks
            .filter(
              ({ summary, start, end }) => summary.includes(child.name) && start <= night && night < end,
            )
            .map(({ summary }) => (summary.endsWith('Alex') ? 'A' : 'B'));
          expect([date, ...owners]).toEqual(
            [date, getCustodyOwner(schedule, child.id, date)].filter(Boolean),
          );
        }
      }
    },
  );

  it.each([
    ['2027-03-22', '2027-03-22T18:00:00Z 2027-03-29T17:00:00Z'],
    ['2027-10-25', '2027-10-25T17:00:00Z 2027-11-01T18:00:00Z'],
  ])('keeps the 18:00 handover across the clock change in the week of %s', (from, times) => {
    expect(listTimes(createIcs({ schedule: alternateWeeks }, { from, to: addDays(from, 6) }))).toEqual([
      times,
    ]);
  });

  it('runs a stay from handover to handover when the range lies inside it', () => {
    expect(
      listTimes(createIcs({ schedule: alternateWeeks }, { from: '2027-01-13', to: '2027-01-14' })),
    ).toEqual(['2027-01-11T18:00:00Z 2027-01-18T18:00:00Z']);
  });

  it('gives each entry its own UID', () => {
    const schedule = {
      ...alternateWeeks,
      overrides: [buildOverride('2027-01-06', '2027-01-06', 'B', { childIds: ['mia'] })],
    };
    const uids = parseEvents(createIcs({ schedule })).map(({ uid }) => uid);
    expect(new Set(uids).size).toBe(uids.length);
  });

  it.each(['<script>', '=SUM(A1)', 'a, "b"; c\\n', 'One\nEND:VEVENT\nBEGIN:VEVENT', '你好🙂ż'.repeat(20)])(
    'keeps the title %j as text',
    (title) => {
      expect(
        parseEvents(createIcs({ events: [buildEvent({ title, location: title })] })).map(
          ({ summary, location }) => [summary, location],
        ),
      ).toEqual([[title, title]]);
    },
  );

  it('folds lines at 75 bytes', () => {
    const lines = createIcs({ events: [buildEvent({ title: 'a你🙂ż'.repeat(20) })] }).split('\r\n');
    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  it('writes an all-day event as dates with an exclusive end', () => {
    const event = buildEvent({
      allDay: true,
      start: '2027-02-01T00:00:00.000Z',
      end: '2027-02-02T00:00:00.000Z',
    });
    expect(listTimes(createIcs({ events: [event] }))).toEqual(['2027-02-01 2027-02-03']);
  });
});

describe('the fridge calendar', () => {
  const getJanuary = (fields) =>
    getFridgeMonth(
      buildSource(fields),
      children[0],
      '2027-01-01',
      new Formatter(britishLocale, london, '2027-01-09'),
    );

  it("puts each night's house under its weekday", () => {
    const letters = getJanuary({ schedule: alternateWeeks }).days.map((day) =>
      day ? (day.parent?.id ?? '-') : ' ',
    );
    expect(letters.join('')).toBe('    ---AAAAAAABBBBBBBAAAAAAABBBBBBB');
  });

  it("leaves out a sibling's events", () => {
    const events = [buildEvent({ title: 'Picnic' }), buildEvent({ title: 'Football', childIds: ['leo'] })];
    expect(getJanuary({ events }).days.flatMap((day) => day?.eventTitles ?? [])).toEqual(['Picnic']);
  });

  it('names the home on every night, so it needs no colour', () => {
    expect(
      renderFridgePage(getJanuary({ schedule: alternateWeeks })).match(/>(Mum|Dad)<\/div>/g),
    ).toHaveLength(28);
  });

  it('keeps markup in a title as text', () => {
    expect(renderFridgePage(getJanuary({ events: [buildEvent({ title: '<script>' })] }))).toContain(
      '&#60;script&#62;',
    );
  });
});
