import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { Input } from "@/components/ui/fields";
import { Label } from "@/components/ui/label";
import { GAP, SMALL_GAP } from "@/constants/theme";
import { countCodePoints, MAX_NOTE_LENGTH } from "@/contract/text";
import { useTypingRun } from "@/hooks/use-typing-run";
import { trimInsertion } from "@/model";
import { overwriteInput } from "@/utils";

interface NoteFieldProps {
  label: string;
  placeholder: string;
  text: string;
  onChange: (text: string, run: symbol) => unknown;
}

export function NoteField({ label, placeholder, text, onChange }: NoteFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const { continueRun, endRun } = useTypingRun();
  const [typed, setTyped] = useState({ text, wasCut: false });
  const [mount, setMount] = useState({ count: 0, text });
  const [lastText, setLastText] = useState(text);

  // The field owns its text. A change from elsewhere, such as Undo, gets a new field.
  if (text !== lastText) {
    setLastText(text);
    if (text !== typed.text) {
      setTyped({ text, wasCut: false });
      setMount({ count: mount.count + 1, text });
    }
  }

  function type(entered: string): void {
    const trimmed = trimInsertion(text, entered, MAX_NOTE_LENGTH);
    if (trimmed && input.current) overwriteInput(input.current, trimmed.text, trimmed.caret);
    const kept = trimmed?.text ?? entered;
    setTyped({ text: kept, wasCut: trimmed !== null });
    onChange(kept, continueRun());
  }

  return (
    <View style={styles.field}>
      <Input
        key={mount.count}
        ref={input}
        label={label}
        placeholder={placeholder}
        defaultValue={mount.text}
        multiline
        scrollEnabled={false}
        onChangeText={type}
        onBlur={endRun}
        style={styles.input}
      />
      <View style={styles.foot}>
        <Label type="caption" tone="danger" aria-live="polite" style={styles.warning}>
          {typed.wasCut ? "That's the limit, so the rest was left out." : ""}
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
