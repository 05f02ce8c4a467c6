import { lanNetwork } from "lan-network";

/** This computer's address for a phone on the same network. It is read from the interfaces. */
export async function lanAddress(): Promise<string> {
  return (await lanNetwork({ noProbe: true, noDhcp: true })).address;
}
