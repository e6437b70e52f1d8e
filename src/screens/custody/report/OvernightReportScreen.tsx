import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import { DateRangeRow } from '../../../components/form/DateRow';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { PillGroup } from '../../../components/Pills';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { addMonths, getMonthRange, getYear, getYearRange, listDates } from '../../../domain/calendarDate';
import { countNights } from '../../../domain/custody/countNights';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import type { ScreenProps } from '../../../navigation/types';
import { ChildReportCard } from './ChildReportCard';
import { YearGrid } from './YearGrid';

const periodOptions = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'range', label: 'Any dates' },
] as const;

function YearAtAGlance({ year }: { year: number }): ReactElement | null {
  const { children } = usePeople();
  const [chosenChildId, setChosenChildId] = useState<string>();
  const childId = (children.find(({ id }) => id === chosenChildId) ?? children[0])?.id;
  if (!childId) return null;
  return (
    <>
      <SectionHeader title={`${year} at a glance`} />
      <Card>
        {children.length > 1 && (
          <PillGroup
            label="Child"
            options={children.map(({ id, name, avatar }) => ({ value: id, label: name, emoji: avatar }))}
            value={childId}
            onChange={setChosenChildId}
          />
        )}
        <YearGrid year={year} childId={childId} />
      </Card>
    </>
  );
}

export function OvernightReportScreen({ navigation }: ScreenProps<'OvernightReport'>): ReactElement {
  const { children } = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const [period, setPeriod] = useState<(typeof periodOptions)[number]['value']>('year');
  const [date, setDate] = useState(formatter.today);
  const [chosenRange, setChosenRange] = useState(getMonthRange(formatter.today));

  const { from, to } = { month: getMonthRange(date), year: getYearRange(getYear(date)), range: chosenRange }[
    period
  ];
  const reports = useMemo(() => {
    const dates = listDates({ from, to });
    return children.map((child) => ({
      child,
      dateCount: dates.length,
      counts: countNights(schedule, child.id, dates),
    }));
  }, [schedule, children, from, to]);
  const step = (direction: number): void =>
    setDate(addMonths(date, direction * (period === 'year' ? 12 : 1)));

  return (
    <Screen
      header={
        <ScreenHeader
          title="Overnight report"
          subtitle="Agreed nights, past and planned"
          onBack={navigation.goBack}
        >
          <PillGroup isOnHeader label="Period" options={periodOptions} value={period} onChange={setPeriod} />
        </ScreenHeader>
      }
    >
      {period === 'range' ? (
        <RowGroup>
          <DateRangeRow label="Nights" value={chosenRange} onChange={setChosenRange} />
        </RowGroup>
      ) : (
        <Row>
          <IconButton
            variant="tinted"
            icon="chevron-back"
            label={`Previous ${period}`}
            onPress={() => step(-1)}
          />
          <Column isFlexible>
            <AppText aria-live="polite" variant="section" isCentered>
              {period === 'year' ? getYear(date) : formatter.formatDate(date, 'monthYear')}
            </AppText>
          </Column>
          <IconButton
            variant="tinted"
            icon="chevron-forward"
            label={`Next ${period}`}
            onPress={() => step(1)}
          />
        </Row>
      )}
      {reports.map((report) => (
        <ChildReportCard key={report.child.id} {...report} />
      ))}
      <YearAtAGlance year={getYear(from)} />
    </Screen>
  );
}
