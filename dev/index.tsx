import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createRoot } from 'src/Root';
import { createDevice } from 'src/services/createDevice';

import { createSimulatedStrap } from './strap/simulatedStrap';
import { StrapPanel } from './strap/StrapPanel';

// A phone finds the server on the computer that it loaded this bundle from.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const real = createDevice(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

const strap = createSimulatedStrap();
const Root = createRoot({ ...real, monitors: [...real.monitors, strap.source] });

registerRootComponent(() => (
    <>
        <Root />
        <StrapPanel strap={strap} />
    </>
));
