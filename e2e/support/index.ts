export { expect } from "@playwright/test";

export * from "@/dev/harness/generated-log";
export * from "@/dev/harness/page-actions";
export * from "@/dev/harness/sample-log";

export * from "./app";
export * from "./fixtures";
