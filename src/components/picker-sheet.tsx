import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from './option-list';
import { ModalSheet } from './sheet';

interface PickerSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  /** Closes the sheet and then runs `onFinished`, which can open another sheet in its place. */
  isFinished?: boolean;
  onFinished?(): void;
  onClose(): void;
  /** A further modal sheet, such as a form that creates an option. */
  children?: ReactNode;
}

/** An `OptionList` in a modal sheet, for lists too long for a menu. */
export function PickerSheet<Value extends string | null>(
  props: PickerSheetProps<Value>,
): ReactNode {
  const { title, isFinished, onFinished, onClose, children, ...listProps } = props;
  return (
    <ModalSheet
      title={title}
      isFullHeight
      isFinished={isFinished}
      onFinished={onFinished}
      onClose={onClose}
    >
      <OptionList {...listProps} />
      {children}
    </ModalSheet>
  );
}
