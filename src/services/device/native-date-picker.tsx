import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { useColors, useColorSchemeName } from '@/hooks/use-theme';

import type { DatePickerProps } from '../controls';

function ThemedPicker(props: DatePickerProps & { onDismiss?: () => void }): ReactNode {
  const { mode, value, onChange, onDismiss } = props;
  const [calendar] = useCalendars();

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="compact"
      is24Hour={calendar.uses24hourClock ?? undefined}
      accentColor={useColors().accent}
      themeVariant={useColorSchemeName()}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

/** The compact picker draws its own button. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  return <ThemedPicker {...props} />;
}

/** The picker is a dialog that shows while it is mounted. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: Date): void {
    setIsOpen(false);
    props.onChange(date);
  }

  return (
    <>
      <Chip
        label={props.displayValue}
        accessibilityLabel={`${props.label}, ${props.displayValue}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ThemedPicker {...props} onChange={selectDate} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
