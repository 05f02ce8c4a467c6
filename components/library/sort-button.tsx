import { useState, type ReactNode } from "react";

import { TextButton } from "@/components/ui/buttons";
import { Choices } from "@/components/ui/choices";
import { Menu } from "@/components/ui/menu";
import {
  DIRECTION_NAMES,
  naturalSort,
  SORT_DIRECTIONS,
  SORT_KEYS,
  SORT_NAMES,
  type Sort,
} from "@/model";

interface SortButtonProps {
  sort: Sort;
  onChange: (sort: Sort) => unknown;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Sort): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <TextButton
        aria-label="Sort"
        accessibilityHint={`${SORT_NAMES[sort.key]}, ${DIRECTION_NAMES[sort.dir]}`}
        label={SORT_NAMES[sort.key]}
        glyph={sort.dir === "asc" ? "ascending" : "descending"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          title="Sort by"
          items={SORT_KEYS.map((key) => ({
            label: SORT_NAMES[key],
            isChosen: key === sort.key,
            onPress: () => choose(key === sort.key ? sort : naturalSort(key)),
          }))}
          onClose={() => setIsOpen(false)}
        >
          <Choices
            label="Direction"
            track="well"
            values={SORT_DIRECTIONS}
            names={DIRECTION_NAMES}
            chosen={sort.dir}
            onChoose={(dir) => choose({ ...sort, dir })}
          />
        </Menu>
      )}
    </>
  );
}
