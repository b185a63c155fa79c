import { fireEvent, render, screen } from '@testing-library/react-native';

import { ColorSchemeContext } from '@/hooks/use-theme';

import { NativeSwitch } from '../native-switch';

test('the labelled switch reports its new value', async () => {
  const onChange = jest.fn();
  await render(
    <ColorSchemeContext value="light">
      <NativeSwitch label="Daily reminder" isOn={false} onChange={onChange} />
    </ColorSchemeContext>,
  );

  await fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);

  expect(onChange).toHaveBeenCalledWith(true);
});
