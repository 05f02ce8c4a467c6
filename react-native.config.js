const firebaseFiles = require("./plugins/firebase-files");

// Firebase's native code is linked only on a platform whose config file is given.
const firebase = {
  platforms: {
    ...(!firebaseFiles.android && { android: null }),
    ...(!firebaseFiles.ios && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebase,
    "@react-native-firebase/crashlytics": firebase,
  },
};
