import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { addMonths, type CalendarDate, type DateRange } from '../../../domain/calendarDate';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { RangeCard } from '../RangeCard';
import { SectionRows } from './SectionRows';
import type { ExportRequest } from './useRecordExport';

export const getPastRange = (today: CalendarDate, monthCount: number): DateRange => ({
  from: addMonths(today, -monthCount),
  to: today,
});

interface ExportFormProps {
  request: ExportRequest;
  errorText: string | undefined;
  onChange(request: ExportRequest): void;
  onSubmit(): void;
}

export function ExportForm({ request, errorText, onChange, onSubmit }: ExportFormProps): ReactElement {
  const { today } = useFormatter();
  const presets = {
    '1 month': getPastRange(today, 1),
    '3 months': getPastRange(today, 3),
    '1 year': getPastRange(today, 12),
    '5 years': getPastRange(today, 60),
  };
  const hasSections = request.sections.length > 0;
  return (
    <>
      <SectionHeader title="Period" />
      <RangeCard
        presets={presets}
        value={request}
        onChange={({ from, to }) => onChange({ ...request, from, to })}
      />
      <SectionHeader title="What to include" />
      <SectionRows request={request} onChange={(sections) => onChange({ ...request, sections })} />
      <AppText variant="detail" color="textSecondary" isCentered>
        {hasSections
          ? 'Moods, personal reminders and e-mail addresses are never included.'
          : 'Choose at least one thing to include.'}
      </AppText>
      <Notice text={errorText} />
      <Button
        title="Create record"
        icon="document-text-outline"
        isDisabled={!hasSections}
        onPress={onSubmit}
      />
    </>
  );
}
