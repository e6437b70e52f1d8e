import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { PillGroup } from '../../../components/Pills';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { sortBy } from '../../../domain/collections';
import { getChildLabel } from '../../../domain/expenses/expenseText';
import { listSpendingSlices, sumSpending, type SpendingSlice } from '../../../domain/expenses/spending';
import type { SpendingTotal } from '../../../domain/expenses/types';
import { capitalize } from '../../../domain/text';
import { useFamily, usePeople } from '../../../hooks/useFamily';
import { useColors } from '../../../theme';
import { categoryStyles } from '../categories';
import { FigureRow } from '../FigureRow';
import { useFormatMoney } from '../useFormatMoney';
import { Donut } from './Donut';

interface BarProps {
  label: string;
  slice: SpendingSlice<unknown>;
  currency: string;
  color?: string;
  picture: ReactNode;
}

function Bar({ label, slice, currency, color, picture }: BarProps): ReactElement {
  const amountText = useFormatMoney()(slice.amountMinor, currency);
  return (
    <Row>
      {picture}
      <Column gap="xs" isFlexible>
        <FigureRow figure={<AppText variant="rowTitle">{amountText}</AppText>}>
          <AppText>{label}</AppText>
        </FigureRow>
        <ProgressBar label={`${label}, ${amountText}`} fraction={slice.fraction} color={color} />
      </Column>
    </Row>
  );
}

/** One currency at a time, because amounts are never converted. `totals` must not be empty. */
export function SpendingChart({ totals }: { totals: SpendingTotal[] }): ReactElement {
  const people = usePeople();
  const { tones } = useColors();
  const formatMoney = useFormatMoney();
  const familyCurrency = useFamily().currency;
  const currencies = sortBy([...new Set(totals.map((total) => total.currency))], (code) =>
    code === familyCurrency ? '' : code,
  );
  const [currency, setCurrency] = useState(currencies[0] as string);
  const shownTotals = totals.filter((total) => total.currency === currency);
  const categorySlices = listSpendingSlices(shownTotals, ({ category }) => category).map((slice) => ({
    ...slice,
    color: tones[categoryStyles[slice.key].tone].text,
  }));

  return (
    <>
      {currencies.length > 1 && (
        <PillGroup
          label="Currency"
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
      <Card>
        <Donut
          slices={categorySlices}
          caption="Total"
          figure={formatMoney(sumSpending(shownTotals), currency)}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          Accepted and settled expenses, whoever paid
        </AppText>
      </Card>
      <SectionHeader title="By category" />
      <Card>
        {categorySlices.map((slice) => (
          <Bar
            key={slice.key}
            label={capitalize(slice.key)}
            slice={slice}
            currency={currency}
            color={slice.color}
            picture={<IconTile {...categoryStyles[slice.key]} />}
          />
        ))}
      </Card>
      <SectionHeader title="By child" />
      <Card>
        {listSpendingSlices(shownTotals, ({ childId }) => childId).map((slice) => {
          const avatar = people.allChildren.find(({ id }) => id === slice.key)?.avatar;
          const picture = avatar ? <IconTile emoji={avatar} tone="warning" /> : <IconTile icon="people" />;
          return (
            <Bar
              key={String(slice.key)}
              label={getChildLabel(slice.key, people)}
              slice={slice}
              currency={currency}
              picture={picture}
            />
          );
        })}
      </Card>
    </>
  );
}
