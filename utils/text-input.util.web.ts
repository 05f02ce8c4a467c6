import type { TextInput } from "react-native";

export function overwriteInput(input: TextInput, text: string, caret: number): void {
  const element = input as unknown as HTMLTextAreaElement;
  element.value = text;
  element.setSelectionRange(caret, caret);
}
