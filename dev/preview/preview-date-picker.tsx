import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import { ChipFace } from '@/components/chip';
import type { DatePickerProps } from '@/services/controls';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const overlayStyle: CSSProperties = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };

/** A chip under an invisible browser input, which opens the browser's own picker. */
export function PreviewDatePicker(props: DatePickerProps): ReactNode {
  const { label, mode, value, displayValue, onChange } = props;

  function changeValue(text: string): void {
    const picked = parse(text, INPUT_PATTERNS[mode], value);
    if (!isValid(picked)) return;
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(picked, timeOfDay) : picked);
  }

  return (
    <View>
      <ChipFace label={displayValue} />
      <input
        type={mode}
        aria-label={label}
        value={format(value, INPUT_PATTERNS[mode])}
        style={overlayStyle}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => changeValue(event.target.value)}
      />
    </View>
  );
}
