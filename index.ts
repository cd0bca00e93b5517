import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { deviceServices } from '@/services/deviceServices';

registerRootComponent(createApp(deviceServices));
