import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/Skeleton';
import { describeInstant } from '../../../domain/wording/instantText';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import { useRequest } from '../../../hooks/useRequest';
import { createThemedStyles, radii, spacing } from '../../../theme';

const POLL_INTERVAL_MS = 2000;

interface PairingCodeProps {
  childId: string;
  knownDevices: { id: string }[];
  onPaired(): void;
}

/** Devices are not synced records, so the list is polled while a code is open. */
function useNewDeviceWatch(isActive: boolean, { childId, knownDevices, onPaired }: PairingCodeProps): void {
  const { api } = useFamilyScope();
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(async () => {
      const page = await api.call('listChildDevices').catch(() => undefined);
      const devices = page?.records.filter((device) => device.childId === childId) ?? [];
      if (devices.some(({ id }) => !knownDevices.some((known) => known.id === id))) onPaired();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isActive, childId, knownDevices, onPaired]);
}

export function PairingCode(props: PairingCodeProps): ReactElement {
  const { childId } = props;
  const styles = useStyles();
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const now = useNow();
  const createCode = useCallback(() => api.call('createPairingCode', { body: { childId } }), [api, childId]);
  const { data: pairing, errorText, reload } = useRequest(createCode);
  const isOpen = pairing !== undefined && now.instant < pairing.expiresAt;
  const renewAction = { title: 'Get a new code', onPress: reload };
  useNewDeviceWatch(isOpen, props);

  if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
  if (!pairing) return <SkeletonRows rowCount={2} />;
  if (!isOpen) return <EmptyState icon="time-outline" text="That code has expired." action={renewAction} />;
  const { code, expiresAt } = pairing;
  return (
    <>
      <AppText color="textSecondary">
        Open Twinporch on your child’s device, tap “I’m a child” and enter this code.
      </AppText>
      <View accessible role="img" aria-label={`Pairing code ${[...code].join(' ')}`} style={styles.code}>
        <AppText variant="figure" color="primary" maxFontSizeMultiplier={1.2} isCentered>
          {code.slice(0, code.length / 2)} {code.slice(code.length / 2)}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary" isCentered>
        It works once, until {describeInstant(expiresAt, formatter)}.
      </AppText>
      <Button {...renewAction} variant="text" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: { paddingVertical: spacing.xl, borderRadius: radii.card, backgroundColor: colors.selected },
}));
