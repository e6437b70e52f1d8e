import { useCallback, useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { sortBy } from '../../domain/collections';
import { describeInstant } from '../../domain/wording/instantText';
import { useFamilyScope } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigation/types';
import { SignOutButton } from './SignOutButton';

function DeviceRow({
  device,
  onEnded,
}: {
  device: Schemas['SignedInDevice'];
  onEnded(): void;
}): ReactElement {
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, deviceName, lastSeenAt, isCurrent } = device;
  return (
    <>
      <ListRow
        leading={<IconTile icon="phone-portrait" tone="info" />}
        title={deviceName}
        detail={`Last used at ${describeInstant(lastSeenAt, formatter)}`}
        trailing={
          isCurrent ? (
            <Badge text="This phone" tone="success" />
          ) : (
            <IconButton
              icon="log-out-outline"
              label={`Sign out ${deviceName}`}
              variant="tinted"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Sign out ${deviceName}?`}
        message="It will ask for your password the next time it connects."
        confirmTitle="Sign it out"
        onConfirm={() => api.call('endSession', { params: { id } }).then(onEnded)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { api } = useFamilyScope();
  const { data, errorText, reload } = useRequest(useCallback(() => api.call('listSessions'), [api]));
  return (
    <Screen
      header={
        <ScreenHeader
          title="Signed-in devices"
          subtitle="Your co-parent can’t see this list"
          onBack={navigation.goBack}
        />
      }
    >
      {errorText && <ErrorState text={errorText} onRetry={reload} />}
      {!data && !errorText && <SkeletonRows rowCount={2} />}
      {data && (
        <>
          <RowGroup>
            {sortBy(data.records, ({ isCurrent }) => Number(!isCurrent)).map((device) => (
              <DeviceRow key={device.id} device={device} onEnded={reload} />
            ))}
          </RowGroup>
          <SignOutButton isEverywhere />
        </>
      )}
    </Screen>
  );
}
