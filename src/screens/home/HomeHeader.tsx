import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { toWallTime } from '../../domain/familyTime';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { TonightCards } from './TonightCard';

function getGreeting(time: string): string {
  if (time < '05:00' || time >= '18:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader(): ReactElement {
  const navigation = useParentNavigation();
  const { me } = usePeople();
  const formatter = useFormatter();
  const deviceTime = toWallTime(useNow().instant, {
    ...formatter.zone,
    name: formatter.locale.timeZone,
  }).time;
  return (
    <ScreenHeader
      overline={formatter.formatDate(formatter.today)}
      title={`${getGreeting(deviceTime)}, ${me.displayName.split(' ')[0]}`}
      hasGlow
      actions={
        <>
          <IconButton
            icon="happy-outline"
            label="Child mode"
            onPress={() => navigation.navigate('EnterChildMode')}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <TonightCards />
    </ScreenHeader>
  );
}
