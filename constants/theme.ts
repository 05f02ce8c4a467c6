import { Platform, type TextStyle, type ViewStyle } from "react-native";

const light = {
  ground: "#EEF2F4",
  panel: "#FFFFFF",
  well: "#EEF2F4",
  line: "#DFE5E9",
  text: "#11181C",
  muted: "#566068",
  tint: "#086B8C",
  tintSoft: "#E1F1F7",
  onTint: "#FFFFFF",
  watched: "#17693A",
  watchedSoft: "#E2F4E8",
  plan: "#7A5200",
  planSoft: "#FBF0D5",
  danger: "#B3261E",
  dangerSoft: "#FCE8E6",
  scrim: "#0000007A",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ground: "#000000",
  panel: "#151718",
  well: "#232729",
  line: "#2C3134",
  text: "#ECEDEE",
  muted: "#9BA1A6",
  tint: "#62C7E8",
  tintSoft: "#12303B",
  onTint: "#04222D",
  watched: "#6FD796",
  watchedSoft: "#15301F",
  plan: "#EBC063",
  planSoft: "#342A10",
  danger: "#FF8A80",
  dangerSoft: "#3A1715",
  scrim: "#000000A8",
};

export const PALETTES = { light, dark };

/** A text colour with the fill that it stays readable on. */
interface Pairing {
  ink: Tone;
  fill: Tone;
}

export const PAIRINGS = {
  filled: { ink: "onTint", fill: "tint" },
  tinted: { ink: "tint", fill: "tintSoft" },
  neutral: { ink: "text", fill: "well" },
  quiet: { ink: "muted", fill: "well" },
  raised: { ink: "text", fill: "panel" },
  inverse: { ink: "panel", fill: "text" },
  danger: { ink: "danger", fill: "dangerSoft" },
  watched: { ink: "watched", fill: "watchedSoft" },
  watching: { ink: "tint", fill: "tintSoft" },
  plan: { ink: "plan", fill: "planSoft" },
} satisfies Record<string, Pairing>;

export type Look = keyof typeof PAIRINGS;

export const GAP = 16;
export const SMALL_GAP = 8;
export const TOUCH_SIZE = 44;

export const CORNERS = {
  panel: { borderTopLeftRadius: 32, borderTopRightRadius: 32, borderCurve: "continuous" },
  inner: { borderRadius: 16, borderCurve: "continuous" },
  pill: { borderRadius: 26, borderCurve: "continuous" },
} satisfies Record<string, ViewStyle>;

/** On a tablet or a desktop, the app is a centred column. */
export const COLUMN = { width: "100%", maxWidth: 600, alignSelf: "center" } satisfies ViewStyle;

const WEB_FACES = `-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Helvetica, Arial, sans-serif`;
const plain = { fontFamily: Platform.select({ web: WEB_FACES }) };
const rounded = {
  fontFamily: Platform.select({ ios: "ui-rounded", web: `ui-rounded, ${WEB_FACES}` }),
  fontVariant: ["tabular-nums"],
} satisfies TextStyle;

export const TYPE = {
  display: { ...plain, fontSize: 30, fontWeight: "700", letterSpacing: -0.4 },
  title: { ...plain, fontSize: 21, fontWeight: "700", letterSpacing: -0.2 },
  strong: { ...plain, fontSize: 16, fontWeight: "600" },
  body: { ...plain, fontSize: 16 },
  control: { ...plain, fontSize: 14, fontWeight: "600" },
  small: { ...plain, fontSize: 14 },
  caption: { ...plain, fontSize: 13 },
  badge: { ...plain, fontSize: 11, fontWeight: "600" },
  score: { ...rounded, fontSize: 26, fontWeight: "700" },
  readout: { ...rounded, fontSize: 72, fontWeight: "800", letterSpacing: -2 },
} satisfies Record<string, TextStyle>;
