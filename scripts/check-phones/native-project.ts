import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";

import { XML, type AndroidManifest } from "expo/config-plugins";

import { REPOSITORY, runExpoTool, type Platform } from "./expo-cli";

const CONFIG_SOURCES = [
  "app.config.ts",
  "app.json",
  "assets",
  "package.json",
  "plugins",
  "react-native.config.js",
];

const MADE_UP_FIREBASE_FILES = {
  android: { name: "google-services.json", text: "{}" },
  ios: { name: "GoogleService-Info.plist", text: '<plist version="1.0"><dict/></plist>' },
};

interface LinkedLibrary {
  name: string;
  root: string;
}

export interface NativeProject {
  folder: string;
  platform: Platform;
}

/** Generates one platform's project in an empty folder, as a build would. Needs no native SDK. */
export function generateProject({ folder, platform }: NativeProject, withFirebase: boolean): void {
  for (const source of CONFIG_SOURCES) {
    cpSync(path.join(REPOSITORY, source), path.join(folder, source), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY, "node_modules"), path.join(folder, "node_modules"));
  if (withFirebase) {
    const { name, text } = MADE_UP_FIREBASE_FILES[platform];
    writeFileSync(path.join(folder, name), text);
  }
  runExpoTool(folder, ["expo", "prebuild", "--platform", platform, "--no-install"]);
}

export function readGenerated({ folder, platform }: NativeProject, file: string): string {
  return readFileSync(path.join(folder, platform, file), "utf8");
}

/** The React Native libraries whose native code the build takes in. Expo's modules link apart. */
export function linkedLibraries(project: NativeProject): LinkedLibrary[] {
  return Object.values(JSON.parse(autolinking(project, "react-native-config")).dependencies);
}

/** What Gradle would merge from the app's and its libraries' release manifests. */
export async function androidPermissions(project: NativeProject): Promise<string[]> {
  const expoModules: { projects: { sourceDir: string }[] }[] = JSON.parse(
    autolinking(project, "resolve"),
  ).modules;
  const files = [
    path.join(project.folder, "android/app"),
    ...linkedLibraries(project).map(({ root }) => path.join(root, "android")),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ]
    .map((folder) => path.join(folder, "src/main/AndroidManifest.xml"))
    .filter(existsSync);

  const asked = new Set<string>();
  const blocked = new Set<string>();
  for (const file of files) {
    const { manifest } = (await XML.readXMLAsync({ path: file })) as AndroidManifest;
    for (const { $ } of manifest["uses-permission"] ?? []) {
      ($["tools:node"] === "remove" ? blocked : asked).add($["android:name"]);
    }
  }
  return [...asked].filter((permission) => !blocked.has(permission)).sort();
}

function autolinking({ folder, platform }: NativeProject, command: string): string {
  return runExpoTool(folder, [
    "expo-modules-autolinking",
    command,
    "--platform",
    platform,
    "--json",
  ]);
}
