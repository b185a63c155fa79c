import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { Scanner, ScannerViewProps } from '@/services/scanner';

const FRAME_INTERVAL_MS = 200;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** In a browser, expo-camera downloads its decoder from a CDN. This decodes the webcam offline. */
function PreviewScannerView({ onScan, onError }: ScannerViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const scanFrame = useEffectEvent(() => {
    const text = videoRef.current && decodeFrame(videoRef.current);
    if (text) onScan(text);
  });

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
    opening.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      );
    };
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const previewScanner: Scanner = { View: PreviewScannerView };
