import { once } from "node:events";
import type { AddressInfo } from "node:net";
import path from "node:path";

import express from "express";

import { REPOSITORY, runExpoTool } from "@/scripts/check-phones/expo-cli";

type EntryPoint = "dev" | "production";

const PROJECT_DIRECTORIES: Record<EntryPoint, string> = {
  dev: path.join(REPOSITORY, "dev"),
  production: REPOSITORY,
};

/** An empty page on the app's origin, for accessing its storage while the app is not running. */
export const BLANK_PAGE_PATH = "/blank";

export interface WebAppServer {
  url: string;
  close(): void;
}

/** Writes an optimized web build to the entry point's `dist` directory. */
export function exportWebApp(entryPoint: EntryPoint): void {
  runExpoTool(REPOSITORY, ["expo", "export", PROJECT_DIRECTORIES[entryPoint], "-p", "web"]);
}

/** Serves the output of `exportWebApp` on a free loopback port. */
export async function serveWebApp(entryPoint: EntryPoint): Promise<WebAppServer> {
  const outputDirectory = path.join(PROJECT_DIRECTORIES[entryPoint], "dist");
  const server = express()
    .use(express.static(outputDirectory))
    .get(BLANK_PAGE_PATH, (_request, response) => response.send("<!doctype html>"))
    .use((_request, response) => response.sendFile("index.html", { root: outputDirectory }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
