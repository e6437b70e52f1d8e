import type { IconName } from '../../components/Icon';
import type { ExpenseCategory } from '../../domain/expenses/types';
import type { ToneName } from '../../theme';

export const categoryStyles: Record<ExpenseCategory, { icon: IconName; tone: ToneName }> = {
  school: { icon: 'school', tone: 'info' },
  health: { icon: 'medkit', tone: 'danger' },
  clothing: { icon: 'shirt', tone: 'violet' },
  activities: { icon: 'football', tone: 'teal' },
  childcare: { icon: 'happy', tone: 'warning' },
  other: { icon: 'pricetag', tone: 'neutral' },
};

export const categories = Object.keys(categoryStyles) as ExpenseCategory[];
