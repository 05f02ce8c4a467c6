import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { afterPaint, newSecret, sha256 } from "@/utils";

import type { Device } from "./state";

export const device: Device = {
  keyValues: AsyncStorage,
  newId: randomUUID,
  newSecret,
  sha256,
  afterPaint,
};
