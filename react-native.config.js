// Firebase's native modules build only with their config plugins, which app.config.ts adds on the
// same condition.
const isFirebaseConfigured = Boolean(
  process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICE_INFO_PLIST,
);
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
