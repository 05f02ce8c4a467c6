/* global __dirname */
const { existsSync } = require("node:fs");
const path = require("node:path");

const ifPresent = (file) => (existsSync(path.join(__dirname, "..", file)) ? file : undefined);

// Found on disk, not named in the environment, which Xcode and Android Studio don't inherit.
module.exports = {
  android: ifPresent("./google-services.json"),
  ios: ifPresent("./GoogleService-Info.plist"),
};
