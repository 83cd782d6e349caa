import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton } from './icon-button';

/** The phone's own calendar. iOS draws a button for it; Android opens a dialog from ours. */
export function DayPicker({
  label,
  value,
  onPick,
}: {
  label: string;
  value: Date;
  onPick: (day: Date) => void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  function pick(_event: unknown, day: Date): void {
    setOpen(false);
    onPick(day);
  }
  const picker = (
    <DateTimePicker
      mode="date"
      value={value}
      onValueChange={pick}
      onDismiss={() => setOpen(false)}
    />
  );
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && picker}
    </>
  );
}
