// Expo compiles this file alone. The hook lets it import other TypeScript.
import 'tsx/cjs';

import config from '../app.config';

export default {
    ...config,
    // The routes' types are generated at the root, by `npm run types`.
    experiments: { typedRoutes: false },
    // Native builds come from the root.
    plugins: config.plugins?.filter((plugin) => !String(plugin).startsWith('./')),
    icon: '../assets/icon.png',
    web: { ...config.web, favicon: '../assets/favicon.png' },
};
