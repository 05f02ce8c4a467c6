import type { ReactNode } from "react";

import { GrowingGroup } from "@/components/ui/growing-group";
import { Row } from "@/components/ui/rows";
import { TitleLine } from "@/components/ui/title-line";
import { formatFinishedDate, STATUS_NAMES, type EntryDraft } from "@/model";
import type { RowTitle } from "@/transfer";

export function ImportSample({ drafts }: { drafts: EntryDraft[] }): ReactNode {
  return (
    <GrowingGroup heading="As they will look" items={drafts} firstCount={4}>
      {({ title, status, score, finishedAt, note }, index) => (
        <TitleLine
          key={index}
          show={{ title, coverUrl: null }}
          facts={[
            status && STATUS_NAMES[status],
            finishedAt && formatFinishedDate(finishedAt),
            note,
          ]
            .filter(Boolean)
            .join(" · ")}
          score={score ?? null}
          coverWidth={32}
        />
      )}
    </GrowingGroup>
  );
}

interface ImportNoticesProps {
  heading: string;
  notices: (RowTitle & { reason?: string })[];
}

export function ImportNotices({ heading, notices }: ImportNoticesProps): ReactNode {
  return (
    <GrowingGroup heading={heading} items={notices} firstCount={5}>
      {({ row, title, reason }) => (
        <Row key={row} label={title ? `Row ${row}: ${title}` : `Row ${row}`} detail={reason} />
      )}
    </GrowingGroup>
  );
}
