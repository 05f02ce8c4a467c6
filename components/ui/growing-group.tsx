import { useState, type ReactElement, type ReactNode } from "react";

import { formatCount } from "@/model";

import { TextButton } from "./buttons";
import { Group } from "./group";

const STEP = 100;

interface GrowingGroupProps<Item> {
  heading?: string;
  items: readonly Item[];
  firstCount: number;
  /** Gives a row with a key. */
  children: (item: Item, index: number) => ReactElement;
}

/** Shows the first few of what may be thousands, and more on request. Nothing when there are none. */
export function GrowingGroup<Item>({
  heading,
  items,
  firstCount,
  children,
}: GrowingGroupProps<Item>): ReactNode {
  const [count, setCount] = useState(firstCount);
  const hidden = items.length - count;
  if (items.length === 0) return null;
  return (
    <Group heading={heading}>
      {items.slice(0, count).map(children)}
      {hidden > 0 && (
        <TextButton
          label={
            hidden > STEP ? `Show ${STEP} more of ${formatCount(hidden)}` : `Show ${hidden} more`
          }
          onPress={() => setCount(count + STEP)}
        />
      )}
    </Group>
  );
}
