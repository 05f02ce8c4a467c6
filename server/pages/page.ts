import { promisify } from "node:util";
import { gzip } from "node:zlib";

import type { Response } from "express";

/** Below this a page fills a packet or two either way. */
const MIN_BYTES_TO_COMPRESS = 2800;

const compress = promisify(gzip);

export interface Page {
  status: number;
  html: Buffer;
  gzipped?: Buffer;
}

export async function withCompression(page: Page): Promise<Page> {
  if (page.html.length < MIN_BYTES_TO_COMPRESS) return page;
  // Copied, since zlib's result is a view that would keep its whole work buffer in the cache.
  return { ...page, gzipped: Buffer.from(await compress(page.html)) };
}

export function sendPage(response: Response, { status, html, gzipped }: Page): void {
  const body = gzipped && response.req.acceptsEncodings("gzip") ? gzipped : html;
  if (gzipped) response.setHeader("Vary", "Accept-Encoding");
  if (body === gzipped) response.setHeader("Content-Encoding", "gzip");
  response
    .writeHead(status, {
      "Content-Type": "text/html; charset=utf-8",
      "Content-Length": body.length,
    })
    .end(body);
}
