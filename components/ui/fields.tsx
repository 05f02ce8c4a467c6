import { useRef, useState, type ReactNode, type Ref } from "react";
import { ActivityIndicator, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { CORNERS, GAP, TOUCH_SIZE, TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { RoundButton } from "./buttons";
import { Glyph } from "./glyph";
import { Label } from "./label";

/** Give text a `defaultValue`: a controlled `value` can break Japanese input on iOS. */
interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function Input({ label, style, ...rest }: InputProps): ReactNode {
  const { text, well, muted, tint } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={muted}
      cursorColor={tint}
      autoComplete="off"
      {...rest}
      style={[styles.input, { color: text, backgroundColor: well, outlineColor: tint }, style]}
    />
  );
}

export function FieldError({ children }: { children: string | undefined | false }): ReactNode {
  if (!children) return null;
  return (
    <Label role="alert" aria-live="polite" type="caption" tone="danger">
      {children}
    </Label>
  );
}

export function Field({ error, ...input }: InputProps & { error?: string }): ReactNode {
  return (
    <View style={styles.field}>
      <Label aria-hidden type="control" tone="muted">
        {input.label}
      </Label>
      <Input aria-invalid={!!error} {...input} />
      <FieldError>{error && `${input.label} ${error}`}</FieldError>
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

export function SearchField({ isBusy, onChangeText, ...input }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function change(text: string): void {
    setHasText(text !== "");
    onChangeText(text);
  }

  function clear(): void {
    field.current?.clear();
    field.current?.focus();
    change("");
  }

  return (
    <View style={styles.search}>
      <Input
        ref={field}
        placeholder={input.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={change}
        style={styles.searchInput}
        {...input}
      />
      <View style={styles.searchGlyph}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.tint} />
        ) : (
          <Glyph name="search" tone="muted" size={20} />
        )}
      </View>
      {hasText && (
        <View style={styles.clear}>
          <RoundButton
            label="Clear text"
            glyph="close"
            look="quiet"
            fill={undefined}
            onPress={clear}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.body,
    ...CORNERS.inner,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GAP,
    paddingVertical: 10,
  },
  field: { gap: 6 },
  search: { justifyContent: "center" },
  searchInput: { paddingLeft: 42, paddingRight: TOUCH_SIZE },
  searchGlyph: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
