import { Platform } from 'react-native';

import type { Controls } from '../controls';
import { AndroidDatePicker, IosDatePicker } from './native-date-picker';
import { NativeMenu } from './native-menu';
import { NativeSheetFrame } from './native-sheet-frame';
import { NativeSwitch } from './native-switch';
import { NativeTabBar } from './native-tab-bar';

const isIos = Platform.OS === 'ios';

export const deviceControls: Controls = {
  Tabs: NativeTabBar,
  Menu: NativeMenu,
  DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  Switch: NativeSwitch,
  SheetFrame: NativeSheetFrame,
  stackOptions: {},
  // Android shows a form as a full-screen dialog, which leaves room for the keyboard.
  sheetOptions: isIos ? { presentation: 'modal' } : { animation: 'slide_from_bottom' },
  modalProps: {
    presentationStyle: 'pageSheet',
    animationType: 'slide',
    // An iPhone's modal is portrait only by default.
    supportedOrientations: ['portrait', 'landscape'],
  },
};
