import { useState, type ReactElement } from 'react';
import { getErrorCode } from '../../../api/ApiError';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { toWallTime } from '../../../domain/familyTime';
import { useFamilyScope, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';

interface DeviceRowProps {
  device: Schemas['ChildDevice'];
  onRevoked(): void;
}

export function DeviceRow({ device, onRevoked }: DeviceRowProps): ReactElement {
  const { id, deviceName, pairedBy, createdAt } = device;
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const dateText = formatter.formatOnDate(toWallTime(createdAt, formatter.zone).date);

  async function revoke(): Promise<void> {
    try {
      await api.call('revokeChildDevice', { params: { id } });
    } catch (error) {
      // The other parent has already unpaired it.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
    onRevoked();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="phone-portrait-outline" />}
        title={deviceName}
        detail={`Paired by ${usePeople().getParent(pairedBy).objectLabel} ${dateText}`}
        trailing={
          <Button
            title="Unpair"
            label={`Unpair ${deviceName}`}
            variant="dangerText"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Unpair ${deviceName}?`}
        message="It loses access at once, and your family’s records are removed from it the next time it connects."
        confirmTitle="Unpair"
        onConfirm={revoke}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
