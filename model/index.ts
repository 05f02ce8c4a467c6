export * from "./date.model";
export * from "./entry.model";
export * from "./status.model";
export * from "./text.model";
