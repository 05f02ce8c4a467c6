export { choiceRows } from "./choice-rows";
export { changeChoices, initialChoices } from "./choices";
export { FileError, MAX_FILE_BYTES } from "./file-text";
export { planImport } from "./plan-import";
export { formatName, readList } from "./read-list";
export { writeCsv } from "./sheet/write-csv";
export type * from "./types";
