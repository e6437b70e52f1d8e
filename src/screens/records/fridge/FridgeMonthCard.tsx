import { useState, type ReactElement } from 'react';
import type { Child } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { addMonths, getMonthRange, getMonthStart } from '../../../domain/calendarDate';
import { getFridgeMonth } from '../../../domain/calendarExport/fridgeMonth';
import { renderFridgePage } from '../../../domain/calendarExport/renderFridgePage';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useServices } from '../../../hooks/useSession';
import { useEventHistory } from '../../events/useEvents';
import { OlderEventsNotice } from '../OlderEventsNotice';
import { useCalendarSource } from '../useCalendarSource';
import { FridgePreview } from './FridgePreview';

export function FridgeMonthCard({ child }: { child: Child }): ReactElement {
  const { files } = useServices();
  const formatter = useFormatter();
  const [date, setDate] = useState(getMonthStart(formatter.today));
  const history = useEventHistory(getMonthRange(date));
  const month = getFridgeMonth(useCalendarSource(), child, date, formatter);
  const print = useAction(() => files.print(renderFridgePage(month)));
  const sharePdf = useAction(() =>
    files.sharePdf(renderFridgePage(month), `twinporch-${date.slice(0, 7)}.pdf`),
  );

  return (
    <>
      <Card>
        <Row>
          <IconButton
            variant="tinted"
            icon="chevron-back"
            label="Previous month"
            onPress={() => setDate(addMonths(date, -1))}
          />
          <Column isFlexible>
            <AppText aria-live="polite" variant="section" isCentered>
              {month.title}
            </AppText>
          </Column>
          <IconButton
            variant="tinted"
            icon="chevron-forward"
            label="Next month"
            onPress={() => setDate(addMonths(date, 1))}
          />
        </Row>
        <FridgePreview month={month} />
      </Card>
      {month.homes.length === 0 && (
        <Notice
          tone="info"
          text={`${child.name} has no schedule in this month, so the page shows events only.`}
        />
      )}
      <OlderEventsNotice history={history} />
      <Notice text={print.errorText ?? sharePdf.errorText} />
      <Row isWrapping>
        <Button
          title="Share PDF"
          variant="secondary"
          isFlexible
          isBusy={sharePdf.isBusy}
          isDisabled={!history.data}
          onPress={sharePdf.run}
        />
        <Button
          title="Print"
          icon="print-outline"
          isFlexible
          isBusy={print.isBusy}
          isDisabled={!history.data}
          onPress={print.run}
        />
      </Row>
      <AppText variant="detail" color="textSecondary" isCentered>
        One page, with each event by name. It is clear in black and white too.
      </AppText>
    </>
  );
}
