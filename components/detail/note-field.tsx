import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Input } from "@/components/ui/fields";
import { Label } from "@/components/ui/label";
import { GAP, SMALL_GAP } from "@/constants/theme";
import { countCodePoints, MAX_NOTE_LENGTH } from "@/contract/text";
import { useTypingRun } from "@/hooks/use-typing-run";
import { truncateInsertion } from "@/model";

interface NoteFieldProps {
  label: string;
  placeholder: string;
  text: string;
  onChange: (text: string, run: symbol) => unknown;
}

export function NoteField({ label, placeholder, text, onChange }: NoteFieldProps): ReactNode {
  const { continueRun, endRun } = useTypingRun();
  const [typed, setTyped] = useState({ text, isTruncated: false });
  const [input, setInput] = useState({ key: 0, defaultValue: text });
  const [previousText, setPreviousText] = useState(text);

  // The input is uncontrolled, so an external change to `text`, such as Undo, remounts it.
  if (text !== previousText) {
    setPreviousText(text);
    if (text !== typed.text) {
      setTyped({ text, isTruncated: false });
      setInput({ key: input.key + 1, defaultValue: text });
    }
  }

  function handleChangeText(inputText: string): void {
    const nextText = truncateInsertion(text, inputText, MAX_NOTE_LENGTH);
    const isTruncated = nextText !== inputText;
    setTyped({ text: nextText, isTruncated });
    // Without `value`, the native text prop falls back to `defaultValue`, so the two must match.
    if (isTruncated) setInput({ ...input, defaultValue: nextText });
    onChange(nextText, continueRun());
  }

  return (
    <View style={styles.field}>
      <Input
        key={input.key}
        label={label}
        placeholder={placeholder}
        defaultValue={input.defaultValue}
        // Controlled only after a truncation, which makes React Native overwrite the native text.
        value={typed.isTruncated ? typed.text : undefined}
        multiline
        scrollEnabled={false}
        onChangeText={handleChangeText}
        onBlur={endRun}
        style={styles.input}
      />
      <View style={styles.foot}>
        <Label type="caption" tone="danger" aria-live="polite" style={styles.warning}>
          {typed.isTruncated ? "That's the limit, so the rest was left out." : ""}
        </Label>
        <Label type="caption" tone="muted">
          {`${countCodePoints(text)} / ${MAX_NOTE_LENGTH}`}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SMALL_GAP },
  input: { minHeight: 200, paddingTop: GAP, paddingBottom: GAP, textAlignVertical: "top" },
  foot: { flexDirection: "row", gap: SMALL_GAP, paddingHorizontal: 4 },
  warning: { flex: 1 },
});
