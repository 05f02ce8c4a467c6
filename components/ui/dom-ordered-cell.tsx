import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from "react";
import { View, type ViewProps } from "react-native";

interface DomOrderedCellProps extends ViewProps {
  index: number;
  ref: Ref<View | null>;
}

/** Moves `cell` so that its siblings stay sorted by `data-index`. */
function moveCellToIndex(cell: HTMLElement, index: number): void {
  const container = cell.parentElement;
  if (!container) return;
  cell.dataset.index = String(index);
  const siblings = Array.from(container.children) as HTMLElement[];
  const nextCell = siblings.find((sibling) => Number(sibling.dataset.index) > index) ?? null;
  if (cell.nextElementSibling === nextCell) return;

  // Moving a node removes its focus.
  const focusedElement = cell.querySelector<HTMLElement>(":focus");
  container.insertBefore(cell, nextCell);
  focusedElement?.focus({ preventScroll: true });
}

/**
 * A FlashList cell for web. Recycling leaves the DOM order different from the visual order, and a
 * browser's Tab key and screen readers follow the DOM order.
 */
export function DomOrderedCell({ index, ref, ...viewProps }: DomOrderedCellProps): ReactNode {
  const cellRef = useRef<View & HTMLElement>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cellRef.current, []);
  useLayoutEffect(() => {
    if (cellRef.current) moveCellToIndex(cellRef.current, index);
  }, [index]);
  return <View ref={cellRef} {...viewProps} />;
}
