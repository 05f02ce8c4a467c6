import { getDocumentAsync } from "expo-document-picker";

import { refuseOversized } from "@/transfer/file-text";

import { readPickedFile } from "./file.util";

/** Resolves to null if the user picks nothing. Any type is allowed, since content tells them apart. */
export async function pickFile(): Promise<{ name: string; bytes: Uint8Array } | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  refuseOversized(picked.size ?? 0);
  return { name: picked.name, bytes: await readPickedFile(picked) };
}
