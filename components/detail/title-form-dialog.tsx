import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "@/components/ui/dialog";
import { Field, FieldError } from "@/components/ui/fields";
import { SMALL_GAP } from "@/constants/theme";
import { useEntries } from "@/hooks/use-log";
import { findNamesake, titleFormSchema, type TitleForm, type TitleFormText } from "@/model";

interface TitleFormDialogProps {
  /** With an id, it corrects that entry. Without, it adds one. */
  initial: TitleForm & { id?: string };
  onSubmit: (form: TitleForm) => unknown;
  onClose: () => void;
}

export function TitleFormDialog({ initial, onSubmit, onClose }: TitleFormDialogProps): ReactNode {
  const entries = useEntries();
  const [first] = useState<TitleFormText>({
    title: initial.title,
    year: String(initial.year || ""),
    episodes: String(initial.episodes || ""),
  });
  const [text, setText] = useState(first);
  const [hasTried, setHasTried] = useState(false);
  const [isWarned, setIsWarned] = useState(false);
  const { data: form, error } = titleFormSchema.safeParse(text);
  const verb = initial.id ? "Save" : "Add";

  function submit(): void {
    setHasTried(true);
    if (!form) return;
    if (!initial.id && !isWarned && findNamesake(form, entries)) return setIsWarned(true);
    onClose();
    onSubmit(form);
  }

  function field(name: keyof TitleFormText, label: string): ReactNode {
    const isTitle = name === "title";
    return (
      <Field
        label={label}
        defaultValue={first[name]}
        placeholder={isTitle ? undefined : "Optional"}
        autoFocus={isTitle}
        inputMode={isTitle ? "text" : "numeric"}
        error={hasTried ? error?.issues.find(({ path }) => path[0] === name)?.message : undefined}
        onChangeText={(typed) => {
          setText((current) => ({ ...current, [name]: typed }));
          setIsWarned(false);
        }}
        onSubmitEditing={submit}
      />
    );
  }

  return (
    <ConfirmDialog
      title={initial.id ? "Edit title" : "Add by hand"}
      confirmLabel={isWarned ? "Add anyway" : verb}
      onConfirm={submit}
      onCancel={onClose}
    >
      {field("title", "Title")}
      <View style={styles.numbers}>
        <View style={styles.number}>{field("year", "Year")}</View>
        <View style={styles.number}>{field("episodes", "Episodes")}</View>
      </View>
      <FieldError>{isWarned && "Already in library: you have a title of this name."}</FieldError>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: "row", gap: SMALL_GAP },
  number: { flex: 1 },
});
