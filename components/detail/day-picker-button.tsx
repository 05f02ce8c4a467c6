import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { EARLIEST_YEAR, formatFinishedDate, noonOf } from "@/model";

export interface DayPickerProps {
  date: string | null;
  onChange: (date: string | null) => unknown;
}

export interface DayRange {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

interface DayPickerButtonProps {
  date: string | null;
  onOpen: (range: DayRange) => void;
}

/** Opens a phone's own picker. */
export function DayPickerButton({ date, onOpen }: DayPickerButtonProps): ReactNode {
  const shown = date === null ? "Set date" : formatFinishedDate(date);

  function open(): void {
    const now = new Date();
    // Today's noon may still be ahead, and a picker refuses a value past its maximum.
    const value = date === null || noonOf(date) > now ? now : noonOf(date);
    onOpen({ value, minimumDate: noonOf(String(EARLIEST_YEAR)), maximumDate: now });
  }

  return <PillButton label={shown} aria-label={`Finished date: ${shown}`} onPress={open} />;
}
