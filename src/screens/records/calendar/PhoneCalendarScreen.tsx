import type { ReactElement } from 'react';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ScreenProps } from '../../../navigation/types';
import { CalendarFileForm } from './CalendarFileForm';
import { DeviceCalendarCard } from './DeviceCalendarCard';

export function PhoneCalendarScreen({ navigation }: ScreenProps<'PhoneCalendar'>): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader
          title="Phone calendar"
          subtitle="The plan, next to the rest of your life"
          onBack={navigation.goBack}
        />
      }
    >
      <SectionHeader title="On this phone" />
      <DeviceCalendarCard />
      <SectionHeader title="Send a calendar file" />
      <CalendarFileForm />
    </Screen>
  );
}
