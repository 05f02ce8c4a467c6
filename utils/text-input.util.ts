import type { TextInput } from "react-native";

/** Sets the text of an uncontrolled field without taking its focus away. */
export function overwriteInput(input: TextInput, text: string, caret: number): void {
  input.setNativeProps({ text });
  input.setSelection(caret, caret);
}
