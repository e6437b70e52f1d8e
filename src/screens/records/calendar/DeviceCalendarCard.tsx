import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Notice } from '../../../components/Notice';
import { useAction } from '../../../hooks/useAction';
import { useFamilySession } from '../../../hooks/useFamily';

export function DeviceCalendarCard(): ReactElement {
  const { scope, modules } = useFamilySession();
  const { isEnabled, status } = useStore(modules.deviceCalendar.store);
  const toggle = useAction((value: boolean) => modules.deviceCalendar.setEnabled(value));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="calendar-outline"
          label="Show in my calendar"
          detail={status === 'updating' ? 'Updating…' : 'Agreed nights and events, a year ahead'}
          value={isEnabled}
          isDisabled={toggle.isBusy}
          onChange={toggle.run}
        />
      </RowGroup>
      <Notice text={toggle.errorText} />
      {status === 'current' && (
        <Notice tone="success" text="Up to date. Look for “Twinporch” in your calendar app." />
      )}
      {status === 'denied' && (
        <Notice
          tone="warning"
          text="Twinporch needs full calendar access to add its calendar and keep it up to date. It reads none of your own events."
        >
          <Button
            title="Open phone settings"
            variant="card"
            isCompact
            onPress={() => void scope.services.openSystemSettings()}
          />
        </Notice>
      )}
      {status === 'failed' && (
        <Notice text="Your phone’s calendar couldn’t be updated.">
          <Button
            title="Try again"
            variant="card"
            isCompact
            onPress={() => void modules.deviceCalendar.reconcile()}
          />
        </Notice>
      )}
      <AppText variant="detail" color="textSecondary">
        It changes whenever the plan does, and is removed when you turn this off or sign out. An iPhone may
        also show it on your other iCloud devices.
      </AppText>
    </>
  );
}
