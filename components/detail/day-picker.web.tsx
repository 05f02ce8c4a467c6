import { useState, type ChangeEvent, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { Label } from "@/components/ui/label";
import { TOUCH_SIZE, TYPE } from "@/constants/theme";
import { showNotice } from "@/hooks/use-notice";
import { usePalette } from "@/hooks/use-palette";
import { EARLIEST_YEAR, formatFinishedDate, isPossibleFinishedDate, localDay } from "@/model";

import type { DayPickerProps } from "./day-picker-button";

/** The phone's picker draws nothing in a browser. */
export function DayPicker({ date, onChange }: DayPickerProps): ReactNode {
  const { tint, tintSoft } = usePalette();
  const colorScheme = useColorScheme();
  // A date passes through impossible ones, such as the year 0020, as it is typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const isWholeDay = date?.length === "YYYY-MM-DD".length;

  function change({ target: { value, validity } }: ChangeEvent<HTMLInputElement>): void {
    const isCleared = value === "" && !validity.badInput;
    const isFinished = isCleared || isPossibleFinishedDate(value, new Date());
    setUnfinished(isFinished ? null : value);
    if (isFinished) onChange(value || null);
  }

  function leave(): void {
    if (unfinished) showNotice(`Pick a day from ${EARLIEST_YEAR} up to today`);
    setUnfinished(null);
  }

  return (
    <>
      {date !== null && !isWholeDay && <Label type="strong">{formatFinishedDate(date)}</Label>}
      <input
        type="date"
        aria-label="Finished date"
        min={`${EARLIEST_YEAR}-01-01`}
        max={localDay(new Date())}
        value={unfinished ?? (isWholeDay ? date : "")}
        onChange={change}
        onBlur={leave}
        style={{ ...field, color: tint, background: tintSoft, colorScheme }}
      />
    </>
  );
}

const field = {
  ...TYPE.strong,
  boxSizing: "border-box",
  maxWidth: "100%",
  minHeight: TOUCH_SIZE,
  padding: "0 14px",
  border: 0,
  borderRadius: TOUCH_SIZE / 2,
} as const;
