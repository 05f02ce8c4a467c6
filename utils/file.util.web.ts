import type { DocumentPickerAsset } from "expo-document-picker";

export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Downloads the file, since expo-file-system throws in a browser. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), 60_000);
}
