import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createRoot } from 'src/Root';
import { createDevice } from 'src/services/createDevice';

// The portal talks to the server that served it. A phone is built for one clinic's server.
const serverUrl: unknown =
    Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_SERVER_URL;
if (typeof serverUrl !== 'string') throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set');

const device = createDevice(serverUrl.replace(/\/$/, ''));
registerRootComponent(createRoot(device));
