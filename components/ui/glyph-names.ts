import type MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { SFSymbol } from "expo-symbols";

import type { Tone } from "@/constants/theme";

/** Each icon's SF Symbol for iOS, and its Material icon for everywhere else. */
export const GLYPHS = {
  add: ["plus", "add"],
  ascending: ["arrow.up", "arrow-upward"],
  back: ["chevron.left", "arrow-back"],
  chart: ["chart.bar.fill", "bar-chart"],
  check: ["checkmark", "check"],
  checked: ["checkmark.circle.fill", "check-circle"],
  close: ["xmark", "close"],
  collapse: ["chevron.up", "expand-less"],
  copy: ["doc.on.doc", "content-copy"],
  delete: ["trash", "delete-outline"],
  descending: ["arrow.down", "arrow-downward"],
  edit: ["pencil", "edit"],
  expand: ["chevron.down", "expand-more"],
  forward: ["chevron.right", "chevron-right"],
  library: ["books.vertical", "video-library"],
  link: ["link", "link"],
  more: ["ellipsis", "more-horiz"],
  offline: ["wifi.slash", "wifi-off"],
  plan: ["bookmark", "bookmark-border"],
  remove: ["minus", "remove"],
  search: ["magnifyingglass", "search"],
  series: ["square.stack", "layers"],
  settings: ["gearshape.fill", "settings"],
  share: ["square.and.arrow.up", "ios-share"],
  unchecked: ["circle", "radio-button-unchecked"],
  warning: ["exclamationmark.triangle", "error-outline"],
  watched: ["checkmark", "check"],
  watching: ["play.fill", "play-arrow"],
} satisfies Record<string, [SFSymbol, keyof typeof MaterialIcons.glyphMap]>;

export type GlyphName = keyof typeof GLYPHS;

export interface GlyphProps {
  name: GlyphName;
  tone: Tone;
  size?: number;
}
