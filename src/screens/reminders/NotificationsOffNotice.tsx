import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFamilySession } from '../../hooks/useFamily';

export function NotificationsOffNotice(): ReactElement | null {
  const { scope, modules } = useFamilySession();
  const permission = useStore(modules.notifications.store, (state) => state.permission);
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="info"
      text="Notifications are off for Twinporch on this phone, so reminders show in the app only."
    >
      <Button
        title="Open phone settings"
        variant="card"
        isCompact
        onPress={() => void scope.services.openSystemSettings()}
      />
    </Notice>
  );
}
