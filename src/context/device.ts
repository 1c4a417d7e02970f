import type { Device } from 'src/services/device';

import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
