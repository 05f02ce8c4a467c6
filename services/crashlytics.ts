import type * as Crashlytics from "@react-native-firebase/crashlytics";
import { AppRegistry, TurboModuleRegistry } from "react-native";

import { FatalBoundary } from "./fatal-boundary";
import type { CrashReporter } from "./interfaces";
import { scrubError } from "./scrub-error";

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Call once, before the root is registered. Gives no reporter in a build without Firebase. */
export function startCrashReports(): CrashReporter | undefined {
  const hasFirebase = Boolean(TurboModuleRegistry.get("NativeRNFBTurboCrashlytics"));
  const reporter = hasFirebase ? startCrashlytics() : undefined;
  // After Crashlytics, whose own global handler sends raw messages. Without Firebase the message
  // would still reach the phone's own crash log.
  scrubUncaughtErrors();
  return reporter;
}

function startCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws without Firebase
  const firebase: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  const reporter: CrashReporter = {
    report: (code, error) => firebase.recordError(crashlytics, scrubError(code, error)),
  };
  // Crashlytics watches only the Promise polyfill, which Hermes doesn't use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.report("uncaught", reason),
  });
  return reporter;
}

function scrubUncaughtErrors(): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    nextHandler(scrubError("uncaught", error), isFatal),
  );
  AppRegistry.setWrapperComponentProvider(() => FatalBoundary);
}
