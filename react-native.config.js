module.exports = {
    dependencies: {
        // Only Android uses it. On iOS it would put itself between a tap on a reminder and the app.
        'react-native-notify-kit': { platforms: { ios: null } },
        // Each platform previews the PDF summary with one of these.
        'react-native-pdf': { platforms: { android: null } },
        'react-native-webview': { platforms: { ios: null } },
    },
};
