import type { CrashReporter } from "./interfaces";

/** Crashlytics has no web SDK. */
export function startCrashReports(): CrashReporter | undefined {
  return undefined;
}
