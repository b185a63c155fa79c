import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onScan(text: string): void;
  /** The camera could not start. */
  onError(): void;
}

export interface Scanner {
  /** The back camera's picture, filling its parent. It needs `Camera.requestPermission` first. */
  View: ComponentType<ScannerViewProps>;
}
