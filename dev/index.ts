import { registerApp } from '@/register-app';

import { createDevServices } from './dev-services';

registerApp(createDevServices());
