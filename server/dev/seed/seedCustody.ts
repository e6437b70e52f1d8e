import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { agreePattern, type TestFamily } from '../factories.js';

export async function seedCustody(family: TestFamily, today: string): Promise<void> {
  const { alex, sam, miaId, leoId } = family;
  const getDate = (daysFromMonday: number): string =>
    format(addDays(startOfISOWeek(parseISO(today)), daysFromMonday), 'yyyy-MM-dd');
  const childIds = [miaId, leoId];

  await agreePattern(family, getDate(-56), 'AABBAAABBAABBB', { type: '2-2-3' });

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
    note: "Grandma's 70th in York",
  });
}
