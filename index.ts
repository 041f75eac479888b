import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/services.device';

registerApp(createDeviceServices());
