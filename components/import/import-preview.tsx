import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ButtonRow, PillButton } from "@/components/ui/buttons";
import { Figures } from "@/components/ui/figures";
import { Group } from "@/components/ui/group";
import { ActionRow } from "@/components/ui/rows";
import { Padded, PaddedScroller } from "@/components/ui/screen";
import type { ListImport, PickedList } from "@/hooks/use-list-import";
import { useEntries } from "@/hooks/use-log";
import { usePalette } from "@/hooks/use-palette";
import { countOf, formatCount } from "@/model";
import { choiceRows, formatName, planImport } from "@/transfer";
import { goBack } from "@/utils";

import { ImportChoiceGroup } from "./import-choice-group";
import { ImportNotices, ImportSample } from "./import-lists";

export function ImportPreview({
  picked: { name, file, choices },
  problem,
  pick,
  choose,
  run,
}: ListImport & { picked: PickedList }): ReactNode {
  const { line } = usePalette();
  const [now] = useState(() => new Date());
  const plan = planImport(file, choices, useEntries(), now);
  const rows = choiceRows(file, choices, plan);
  const isLayout = (kind: string): boolean => kind === "header" || kind === "column";
  const failure = plan.refusal ?? problem;

  return (
    <>
      <PaddedScroller>
        <Group>
          <ActionRow
            label={name}
            detail={formatName(file)}
            value="Change"
            glyph={null}
            onPress={pick}
          />
        </Group>
        <Figures
          figures={[
            { name: "To add", value: formatCount(plan.drafts.length), look: "tinted" },
            { name: "Already in log", value: formatCount(plan.alreadyInLog.length) },
            { name: "Skipped", value: formatCount(plan.skipped.length) },
          ]}
        />
        {plan.questions.map(({ kind, text }) => (
          <Banner key={kind} look="plan" text={text} />
        ))}
        <ImportChoiceGroup
          heading="How it is read"
          rows={rows.filter(({ kind }) => !isLayout(kind))}
          onChoose={choose}
        />
        <ImportSample drafts={plan.drafts} />
        <ImportChoiceGroup
          heading="Columns"
          rows={rows.filter(({ kind }) => isLayout(kind))}
          onChoose={choose}
        />
        <ImportNotices heading="Skipped rows" notices={plan.skipped} />
        <ImportNotices heading="Added with a change" notices={plan.altered} />
        <ImportNotices heading="Left as they are in your log" notices={plan.alreadyInLog} />
      </PaddedScroller>
      <View style={[styles.foot, { borderColor: line }]}>
        <Padded>
          {failure !== null && <Banner look="danger" text={failure} />}
          <ButtonRow>
            <PillButton label="Cancel" look="neutral" onPress={goBack} />
            <PillButton
              label={`Import ${countOf(plan.drafts.length, "title")}`}
              look="filled"
              disabled={!plan.canImport}
              onPress={() => run(plan)}
            />
          </ButtonRow>
        </Padded>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ foot: { borderTopWidth: 1 } });
