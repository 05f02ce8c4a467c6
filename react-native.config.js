// Firebase's native code is linked only on a platform whose config file is given.
const firebase = {
  platforms: {
    ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
    ...(!process.env.GOOGLE_SERVICE_INFO_PLIST && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebase,
    "@react-native-firebase/crashlytics": firebase,
  },
};
