import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { addDays, addMonths, type DateRange } from '../../../domain/calendarDate';
import { listCalendarEntries } from '../../../domain/calendarExport/calendarEntries';
import { renderIcs } from '../../../domain/calendarExport/renderIcs';
import { formatCount } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useEventHistory } from '../../events/useEvents';
import { OlderEventsNotice } from '../OlderEventsNotice';
import { RangeCard } from '../RangeCard';
import { useCalendarSource } from '../useCalendarSource';

export function CalendarFileForm(): ReactElement {
  const { engine, services } = useFamilyScope();
  const { today } = useFormatter();
  const getComingRange = (monthCount: number): DateRange => ({
    from: today,
    to: addDays(addMonths(today, monthCount), -1),
  });
  const presets = {
    '1 month': getComingRange(1),
    '3 months': getComingRange(3),
    '1 year': getComingRange(12),
  };
  const [range, setRange] = useState(presets['3 months']);

  const source = useCalendarSource();
  const history = useEventHistory(range);
  const entries = useMemo(() => listCalendarEntries(source, range), [source, range]);
  const eventCount = entries.filter(({ kind }) => kind === 'event').length;
  const share = useAction(() =>
    services.files.shareContent(renderIcs(entries, new Date(engine.getNow()).toISOString()), {
      name: `twinporch-${range.from}-to-${range.to}.ics`,
      mimeType: 'text/calendar',
    }),
  );

  return (
    <>
      <RangeCard presets={presets} value={range} onChange={setRange} />
      <AppText variant="detail" color="textSecondary">
        {entries.length > 0
          ? `${formatCount(entries.length - eventCount, 'stay')} and ${formatCount(eventCount, 'event')}, for any calendar app. A file doesn’t follow later changes.`
          : 'Nothing is planned on these dates. Choose others, or set a pattern first.'}
      </AppText>
      <OlderEventsNotice history={history} />
      <Notice text={share.errorText} />
      <Button
        title="Share .ics file"
        icon="share-outline"
        isBusy={share.isBusy}
        isDisabled={!history.data || entries.length === 0}
        onPress={share.run}
      />
    </>
  );
}
