import { useCallback, useState, type ReactElement } from 'react';
import type { Child } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/Skeleton';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useRequest } from '../../../hooks/useRequest';
import { UnnamedCoParentNotice } from '../../family/UnnamedCoParentNotice';
import { PerChildScreen } from '../PerChildScreen';
import { DeviceRow } from './DeviceRow';
import { PairingCode } from './PairingCode';

function ChildDevices({ child }: { child: Child }): ReactElement {
  const { api } = useFamilyScope();
  const [isPairing, setIsPairing] = useState(false);
  const loadDevices = useCallback(
    async () => (await api.call('listChildDevices')).records.filter(({ childId }) => childId === child.id),
    [api, child.id],
  );
  const { data: devices, errorText, reload } = useRequest(loadDevices);
  const finishPairing = useCallback(() => {
    setIsPairing(false);
    reload();
  }, [reload]);
  const pairAction = { title: 'Pair a device', onPress: () => setIsPairing(true) };

  if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
  if (!devices) return <SkeletonRows rowCount={2} />;
  return (
    <>
      <UnnamedCoParentNotice />
      {devices.length === 0 ? (
        <EmptyState
          icon="phone-portrait-outline"
          text={`No devices yet — pair ${child.name}’s phone or tablet`}
          action={pairAction}
        />
      ) : (
        <>
          <RowGroup>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} onRevoked={reload} />
            ))}
          </RowGroup>
          <Button {...pairAction} icon="add" variant="card" />
        </>
      )}
      <AppText variant="detail" color="textSecondary" isCentered>
        A paired device shows {child.name}’s schedule, events, lists and the album. It never receives
        messages, expenses or proposals.
      </AppText>
      <BottomSheet isVisible={isPairing} title={`Pair ${child.name}’s device`} onClose={finishPairing}>
        <PairingCode childId={child.id} knownDevices={devices} onPaired={finishPairing} />
      </BottomSheet>
    </>
  );
}

export function ChildDevicesScreen(): ReactElement {
  return (
    <PerChildScreen
      title="Children’s devices"
      subtitle="Either parent can unpair one"
      renderContent={(child) => <ChildDevices child={child} />}
    />
  );
}
