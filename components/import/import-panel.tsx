import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons";
import { Footnote, Group } from "@/components/ui/group";
import { Row } from "@/components/ui/rows";
import { PaddedScroller } from "@/components/ui/screen";
import { useListImport } from "@/hooks/use-list-import";

import { ImportPreview } from "./import-preview";

export function ImportPanel(): ReactNode {
  const listImport = useListImport();
  const { picked, problem, isReading, pick } = listImport;
  if (picked) return <ImportPreview {...listImport} picked={picked} />;

  return (
    <PaddedScroller>
      <Group heading="Bring your list from">
        <Row
          label="MyAnimeList"
          detail="On its website, open your anime list and choose Export. The .xml.gz file works as it is."
        />
        <Row
          label="AniList"
          detail="Your list as JSON, or a MyAnimeList-style XML file from a converter."
        />
        <Row
          label="A spreadsheet"
          detail="Saved as CSV UTF-8 or TSV, one title a row. Scores, statuses, dates and notes come along."
        />
      </Group>
      {problem !== null && <Banner look="danger" text={problem} />}
      <PillButton
        label={isReading ? "Reading the file…" : "Choose a file"}
        look="filled"
        isBusy={isReading}
        onPress={pick}
      />
      <Footnote>
        The file is read on this device, and you see a preview before anything changes.
      </Footnote>
    </PaddedScroller>
  );
}
