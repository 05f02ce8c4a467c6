import assert from "node:assert/strict";
import { test } from "node:test";

import { scratchFolder } from "./expo-cli";
import {
  androidPermissions,
  generateProject,
  linkedLibraries,
  readGenerated,
  type NativeProject,
} from "./native-project";

const FIREBASE_LIBRARIES = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

function linkedFirebase(project: NativeProject): string[] {
  return linkedLibraries(project)
    .map(({ name }) => name)
    .filter((name) => name.includes("firebase"))
    .sort();
}

for (const withFirebase of [false, true]) {
  const given = withFirebase ? "with a Firebase file" : "without a Firebase file";
  const firebaseOutcome = withFirebase ? "has Crashlytics and no analytics" : "has no Firebase";

  test(`the Android project ${given}`, async (check) => {
    const project: NativeProject = { folder: scratchFolder(check), platform: "android" };
    generateProject(project, withFirebase);

    await check.test("raises the storage limit", () => {
      assert.match(
        readGenerated(project, "gradle.properties"),
        /^AsyncStorage_db_size_in_MB=512$/m,
      );
    });

    await check.test("asks only for the network", async () => {
      assert.deepEqual(await androidPermissions(project), [
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.INTERNET",
      ]);
    });

    await check.test(firebaseOutcome, () => {
      const gradle = readGenerated(project, "app/build.gradle");
      assert.equal(gradle.includes("com.google.gms.google-services"), withFirebase);
      assert.equal(gradle.includes("com.google.firebase.crashlytics"), withFirebase);
      assert.deepEqual(linkedFirebase(project), withFirebase ? FIREBASE_LIBRARIES : []);
    });
  });

  test(`the iOS project ${given}`, async (check) => {
    const project: NativeProject = { folder: scratchFolder(check), platform: "ios" };
    generateProject(project, withFirebase);
    const infoPlist = readGenerated(project, "Hyakulog/Info.plist");

    await check.test("keeps the log in the phone's own backup", () => {
      assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
    });

    await check.test("asks for no permission in a release build", () => {
      // The development launcher adds this one, and a build step that takes it out of a release.
      assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ["NSLocalNetworkUsageDescription"]);
      const xcodeProject = readGenerated(project, "Hyakulog.xcodeproj/project.pbxproj");
      assert.ok(xcodeProject.includes("Strip Local Network Keys for Release"));
      assert.doesNotMatch(readGenerated(project, "Hyakulog/Hyakulog.entitlements"), /<key>/);
    });

    await check.test(firebaseOutcome, () => {
      const appDelegate = readGenerated(project, "Hyakulog/AppDelegate.swift");
      const pods = JSON.parse(readGenerated(project, "Podfile.properties.json"));
      assert.equal(appDelegate.includes("FirebaseApp.configure()"), withFirebase);
      assert.equal(pods["ios.useFrameworks"], withFirebase ? "dynamic" : undefined);
      assert.deepEqual(linkedFirebase(project), withFirebase ? FIREBASE_LIBRARIES : []);
    });
  });
}
