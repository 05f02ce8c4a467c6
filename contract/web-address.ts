import { z } from "zod";

export const webAddressSchema = z.url({
  protocol: /^https?$/,
  error: "must be an http or https address",
  abort: true,
});
