import { once } from "node:events";
import type { AddressInfo, Server, Socket } from "node:net";

import { afterThisTest } from "./cleanup";

/** Listens on a free loopback port until the test ends. */
export async function listenForTest(server: Server) {
  const sockets = new Set<Socket>();
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  server.on("connection", (socket) => sockets.add(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterThisTest(() => {
    dropConnections();
    return once(server.close(), "close");
  });
  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, dropConnections };
}
