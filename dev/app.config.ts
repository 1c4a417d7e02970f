// Expo compiles this file alone. The hook lets it import other TypeScript.
import 'tsx/cjs';

import config from '../app.config';

export default {
    ...config,
    icon: '../assets/icon.png',
    web: { ...config.web, favicon: '../assets/favicon.png' },
};
