import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SMALL_GAP, type Tone } from "@/constants/theme";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";
import { SwitchMark } from "./switch-mark";
import { Touchable, type TouchableProps } from "./touchable";

interface RowWords {
  label: string;
  detail?: string;
  tone?: Tone;
}

function Words({ label, detail, tone }: RowWords): ReactNode {
  return (
    <View style={styles.words}>
      <Label tone={tone}>{label}</Label>
      {!!detail && (
        <Label type="caption" tone="muted">
          {detail}
        </Label>
      )}
    </View>
  );
}

/** A label with a value or a control, which drops to its own line when there is no room. */
export function Row({ children, ...words }: RowWords & { children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Words {...words} />
      {children}
    </View>
  );
}

interface ActionRowProps extends RowWords, Omit<TouchableProps, "children"> {
  value?: string;
  glyph?: GlyphName | null;
}

export function ActionRow({
  label,
  detail,
  tone,
  value,
  glyph = "forward",
  ...rest
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      accessibilityHint={detail}
      style={styles.row}
      {...rest}
    >
      <Words label={label} detail={detail} tone={tone} />
      {!!value && (
        <Label type="control" tone="tint" style={styles.value}>
          {value}
        </Label>
      )}
      {glyph && <Glyph name={glyph} tone={tone ?? "muted"} size={20} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowWords {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...words }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={words.label}
      aria-checked={isOn}
      accessibilityHint={words.detail}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Words {...words} />
      <View aria-hidden style={styles.mark}>
        <SwitchMark isOn={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    columnGap: SMALL_GAP,
    paddingVertical: 4,
  },
  wrapping: { flexWrap: "wrap", alignContent: "center" },
  words: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: 4 },
  value: { maxWidth: "50%", textAlign: "right", flexShrink: 0 },
  mark: { pointerEvents: "none" },
});
