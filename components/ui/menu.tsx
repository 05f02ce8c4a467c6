import { useEffect, type ReactNode } from "react";

import { useHaptics } from "@/hooks/use-haptics";

import type { GlyphName } from "./glyph-names";
import { Group } from "./group";
import { ActionRow } from "./rows";
import { Sheet } from "./sheet";

interface MenuItem {
  label: string;
  onPress: () => unknown;
  glyph?: GlyphName;
  isChosen?: boolean;
  isDestructive?: boolean;
}

interface MenuProps {
  title: string;
  items: readonly (MenuItem | false)[];
  /** Called when it is left with nothing chosen. */
  onClose: () => void;
  children?: ReactNode;
}

export function Menu({ title, items, onClose, children }: MenuProps): ReactNode {
  const pulse = useHaptics();
  useEffect(pulse, [pulse]);

  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {items
          .filter((item) => item !== false)
          .map(({ label, onPress, glyph, isChosen, isDestructive }) => (
            <ActionRow
              key={label}
              label={label}
              isChosen={isChosen}
              tone={isDestructive ? "danger" : isChosen ? "tint" : undefined}
              glyph={isChosen ? "check" : (glyph ?? null)}
              onPress={onPress}
            />
          ))}
      </Group>
      {children}
    </Sheet>
  );
}
