import { createApp, type ServerServices } from "./app";
import { createLog, type Log } from "./log";
import { serve, type RunningServer } from "./serve";
import type { Settings } from "./settings";

export function startServer(
  settings: Settings,
  services: ServerServices,
  log: Log = createLog(settings.logLevel),
): Promise<RunningServer> {
  return serve(settings, log, (database) => createApp({ settings, services, database, log }));
}
