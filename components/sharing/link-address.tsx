import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ButtonRow, PillButton } from "@/components/ui/buttons";
import { Label } from "@/components/ui/label";
import { CORNERS } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { canShareLinks, shareLink } from "@/utils";

export function LinkAddress({ url }: { url: string | null }): ReactNode {
  const { well } = usePalette();
  const { data: canShare } = useQuery({ queryKey: ["can-share"], queryFn: canShareLinks });
  if (url === null) return null;

  return (
    <>
      <View style={[styles.address, { backgroundColor: well }]}>
        <Label type="small" selectable>
          {url}
        </Label>
      </View>
      <ButtonRow>
        <CopyButton url={url} />
        {canShare && (
          <PillButton
            label="Share link"
            glyph="share"
            look="filled"
            onPress={() => shareLink(url)}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function CopyButton({ url }: { url: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);

  async function copy(): Promise<void> {
    setIsCopied(await setStringAsync(url));
    setTimeout(() => setIsCopied(false), 2000);
  }

  return (
    <PillButton
      label={isCopied ? "Copied" : "Copy link"}
      glyph={isCopied ? "check" : "copy"}
      aria-live="polite"
      onPress={copy}
    />
  );
}

const styles = StyleSheet.create({ address: { ...CORNERS.inner, padding: 14 } });
