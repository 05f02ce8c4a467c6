import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/buttons";
import { Message, type MessageProps } from "@/components/ui/message";
import { Panel, Screen } from "@/components/ui/screen";
import { openLibrary } from "@/utils";

export function MessageScreen(message: MessageProps): ReactNode {
  return (
    <Screen>
      <View style={styles.barSpace} />
      <Panel>
        <Message headingLevel={1} {...message} />
      </Panel>
    </Screen>
  );
}

export function MissingScreen({
  title,
  detail,
}: Pick<MessageProps, "title" | "detail">): ReactNode {
  return (
    <MessageScreen glyph="search" title={title} detail={detail}>
      <PillButton label="Go to Library" look="filled" onPress={openLibrary} />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({ barSpace: { height: 68 } });
