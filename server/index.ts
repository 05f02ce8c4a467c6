import { startServer } from "./root";
import { runUntilStopped } from "./run";
import { readSettings } from "./settings";

// A build hands its catalogues in here: see docs/providers.md.
void runUntilStopped(() => startServer(readSettings(process.env), {}));
