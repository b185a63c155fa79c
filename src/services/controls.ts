import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { ModalProps } from 'react-native';

import type { IconName } from '@/constants/icons';

export interface MenuItem {
  label: string;
  icon?: IconName;
  /** Set it, also to `false`, on each item of a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuProps {
  /** The spoken name of the trigger. */
  label: string;
  items: MenuItem[];
  /** The trigger's appearance. It must not handle presses itself. */
  children: ReactNode;
}

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** The text of the button, on platforms where the picker does not draw its own. */
  displayValue: string;
  onChange(value: Date): void;
}

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export interface SheetFrameProps {
  /** For content that does not size itself, such as a virtualized list. */
  isFullHeight: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/** The native controls that have no browser form. */
export interface Controls {
  /** The navigator of the four areas. */
  Tabs: ComponentType<{ isBarHidden: boolean }>;
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Switch: ComponentType<SwitchProps>;
  SheetFrame: ComponentType<SheetFrameProps>;
  stackOptions: NativeStackNavigationOptions;
  sheetOptions: NativeStackNavigationOptions;
  /** How a React Native `Modal` presents a sheet. */
  modalProps: ModalProps;
}
