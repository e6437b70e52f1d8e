import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { RowGroup } from '../../components/Card';
import { getTimeZoneLabel } from '../../components/form/TimeZoneRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useFamily, usePeople } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DeletedChildren } from '../family/DeletedChildren';
import { RecordLink } from '../records/RecordLink';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';
import { DownloadDataRow } from './DownloadDataRow';
import { LeaveFamilyRow } from './LeaveFamilyRow';
import { SignOutButton } from './SignOutButton';
import { TimezoneProposalCard } from './TimezoneProposalCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { me } = usePeople();
  const family = useFamily();
  const api = useSession((state) => state.api);
  const email = useSession((state) => state.credentials?.identity.email ?? '');

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <RowGroup>
        <ListRow
          recordId={me.id}
          leading={<ParentAvatar parent={me} />}
          title={me.displayName}
          detail={email}
          label={`Your profile, ${me.displayName}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          recordId={family.id}
          leading={<IconTile icon="home" tone="info" />}
          title={family.name}
          detail={`${family.currency} · ${getTimeZoneLabel(family.timezone)} time`}
          label={`Family name, currency and time zone, ${family.name}`}
          onPress={() => navigation.navigate('FamilyDetails')}
        />
        <ListRow
          leading={<IconTile icon="notifications" tone="warning" />}
          title="Notifications"
          detail="Choose what you hear about"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <TimezoneProposalCard />
      <DeletedChildren />
      <SectionHeader title="Records and calendars" />
      <RowGroup>
        <RecordLink screen="Activity" />
        <RecordLink screen="RecordExport" />
        <RecordLink screen="PhoneCalendar" />
      </RowGroup>
      <SectionHeader title="Security" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="keypad" tone="violet" />}
          title="Parent PIN"
          detail="Leaves child mode on this phone"
          onPress={() => navigation.navigate('ParentPin')}
        />
        <ListRow
          leading={<IconTile icon="lock-closed" tone="teal" />}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          leading={<IconTile icon="phone-portrait" tone="info" />}
          title="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <ConfirmEmailNotice />
      <SectionHeader title="Your data" />
      <RowGroup>
        <DownloadDataRow />
        <ListRow
          leading={<IconTile icon="shield-checkmark" tone="success" />}
          title="Privacy"
          detail="What we store, and who sees it"
          onPress={() => void Linking.openURL(api.getSource('showPrivacyPage').uri)}
        />
        <LeaveFamilyRow />
        <ListRow
          leading={<IconTile icon="trash" tone="danger" />}
          title="Delete my data"
          detail="Close your account for good"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
