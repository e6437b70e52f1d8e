import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePeople } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { me } = usePeople();
  const email = useSession((state) => state.credentials?.identity.email ?? '');
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <RowGroup>
        <ListRow leading={<ParentAvatar parent={me} />} title={me.displayName} detail={email} />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
