import { registerApp } from '@/register-app';
import { deviceServices } from '@/services/device/device-services';

registerApp(deviceServices);
