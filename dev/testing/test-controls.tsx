import { useState, type ReactNode } from 'react';
import { Pressable, Text, TextInput } from 'react-native';

import type { Controls, DatePickerProps, MenuProps } from '@/services/controls';

// Testing Library cannot see inside native menus and pickers, so these stand in for them.

function TestMenu({ label, items, children }: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        items.map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            aria-selected={item.isSelected}
            onPress={() => {
              setIsOpen(false);
              item.onPress();
            }}
          >
            <Text>{item.label}</Text>
          </Pressable>
        ))}
    </>
  );
}

/** Choose a date with `fireEvent.changeText(picker, '2027-05-01T12:00')`. */
function TestDatePicker({ label, displayValue, onChange }: DatePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      value={displayValue}
      onChangeText={(localTime) => onChange(new Date(localTime))}
    />
  );
}

export const testControls: Pick<Controls, 'Menu' | 'DatePicker'> = {
  Menu: TestMenu,
  DatePicker: TestDatePicker,
};
