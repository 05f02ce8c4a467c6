import type { ReactNode } from "react";

import { Choices } from "@/components/ui/choices";
import { SHORT_STATUS_NAMES, STATUS_FILTERS, type StatusFilter } from "@/model";

interface StatusChipsProps {
  chosen: StatusFilter;
  onChoose: (filter: StatusFilter) => unknown;
}

export function StatusChips(props: StatusChipsProps): ReactNode {
  return (
    <Choices
      label="Show"
      values={STATUS_FILTERS}
      names={SHORT_STATUS_NAMES}
      chosenLook="inverse"
      {...props}
    />
  );
}
