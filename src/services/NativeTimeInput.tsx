import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { formatClockTime } from '../domain/familyTime';
import type { TimeInputProps } from './PlatformServices';

export function NativeTimeInput({ label, value, onChange, children }: TimeInputProps): ReactElement {
  const [hours, minutes] = value.split(':').map(Number);
  const pickerProps = {
    mode: 'time' as const,
    // Any date without a clock change serves.
    value: new Date(2025, 0, 15, hours, minutes),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatClockTime(date.getHours(), date.getMinutes())),
  };

  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;

  const openPicker = (): void =>
    DateTimePickerAndroid.open({ ...pickerProps, is24Hour: getCalendars()[0].uses24hourClock ?? true });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={openPicker}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, minWidth: 44, alignItems: 'flex-end', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
