import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import { showNotice } from "@/hooks/use-notice";
import { localDay } from "@/model";

import { DayPickerButton, type DayPickerProps } from "./day-picker-button";

/** Android's picker is a dialog, opened by a call. */
export function DayPicker({ date, onChange }: DayPickerProps): ReactNode {
  return (
    <DayPickerButton
      date={date}
      onOpen={(range) =>
        DateTimePickerAndroid.open({
          ...range,
          mode: "date",
          onValueChange: (_event, day) => onChange(localDay(day)),
          onError: () => showNotice("The calendar couldn't be opened"),
        })
      }
    />
  );
}
