import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/**
 * A loopback port that leads to a server and can be unplugged. A browser's own
 * offline switch leaves open WebSockets and service workers connected.
 */
export class Cable {
  /** In both directions: headers, bodies and socket frames. */
  bytesCarried = 0;
  readonly #sockets = new Set<Socket>();
  readonly #target: URL;
  readonly #entry = createServer({ noDelay: true }, (socket) => this.#carry(socket));
  #state: "plugged" | "unplugged" | "hung" = "plugged";

  private constructor(target: string) {
    this.#target = new URL(target);
  }

  static async to(target: string): Promise<Cable> {
    const cable = new Cable(target);
    await once(cable.#entry.listen(0, "127.0.0.1"), "listening");
    return cable;
  }

  /** The target's address, with this cable's port in place of its own. */
  get url(): string {
    const url = new URL(this.#target);
    url.port = String((this.#entry.address() as AddressInfo).port);
    url.hostname = "127.0.0.1";
    return url.href.replace(/\/$/, "");
  }

  unplug(): void {
    this.#state = "unplugged";
    for (const socket of this.#sockets) socket.destroy();
  }

  /** The open connections carry nothing more and never close, as after a failover. New ones work. */
  silence(): void {
    for (const socket of this.#sockets) socket.unpipe().pause();
  }

  /** The same for new connections too, as on one bar of signal. */
  hang(): void {
    this.#state = "hung";
    this.silence();
  }

  plugIn(): void {
    this.#state = "plugged";
  }

  close(): void {
    this.unplug();
    this.#entry.close();
  }

  #carry(near: Socket): void {
    if (this.#state === "unplugged") return void near.destroy();
    const { hostname: host, port } = this.#target;
    const far = connect({ host, port: Number(port), noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      this.#sockets.add(from);
      from.on("error", () => to.destroy()).on("close", () => this.#sockets.delete(from));
      if (this.#state === "hung") continue;
      from.on("data", ({ length }) => (this.bytesCarried += length)).pipe(to);
    }
  }
}
