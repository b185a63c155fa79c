import type { Camera } from '@/services/camera';
import { deviceCamera } from '@/services/device/device-camera';
import { showToast } from '@/state/toast';

/** In a browser, expo-image-picker always reports the permission as granted. */
export const previewCamera: Camera = {
  ...deviceCamera,
  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },
  async openSystemSettings() {
    showToast({ message: 'In the preview, allow the camera in the browser’s site settings.' });
  },
};
