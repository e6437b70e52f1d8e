import { randomUUID } from 'node:crypto';
import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { agreePattern, type TestFamily } from '../factories.js';

export async function seedCustody(family: TestFamily, today: string): Promise<void> {
  const { alex, sam, miaId, leoId } = family;
  const getDate = (daysFromMonday: number): string =>
    format(addDays(startOfISOWeek(parseISO(today)), daysFromMonday), 'yyyy-MM-dd');
  const childIds = [miaId, leoId];

  await agreePattern(family, getDate(-56), 'AABBAAABBAABBB', { type: '2-2-3' });

  const christmasId = randomUUID();
  const holiday = { childIds, startDate: today };
  await alex.api.call('POST', '/holiday-rules', {
    rules: [
      {
        ...holiday,
        id: christmasId,
        name: 'Christmas',
        anchor: { type: 'fixed_date', month: 12, day: 25 },
        offsetDays: -1,
        nightCount: 2,
        evenYearParentId: alex.id,
        oddYearParentId: sam.id,
      },
      {
        ...holiday,
        id: randomUUID(),
        name: 'Easter',
        anchor: { type: 'easter' },
        offsetDays: -2,
        nightCount: 3,
        evenYearParentId: sam.id,
        oddYearParentId: alex.id,
      },
    ],
  });
  await sam.api.call('POST', `/holiday-rules/${christmasId}/accept`);

  const declinedId = await alex.api.create('/overrides', {
    childIds,
    from: getDate(21),
    to: getDate(22),
    parentId: alex.id,
    note: 'Theatre tickets on the Tuesday',
  });
  await sam.api.call('POST', `/overrides/${declinedId}/decline`);
  await sam.api.create('/overrides', {
    childIds,
    from: getDate(18),
    to: getDate(19),
    parentId: sam.id,
    note: 'Grandma’s 70th in York',
  });
}
