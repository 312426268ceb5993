import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP relay on loopback, between the server and something that it depends on. */
export class Cable {
  /** The same address as the target's, through the relay. */
  url = '';
  /** The next connection to send this text is reset before it gets through. */
  dropOn: string | undefined;

  private state: 'whole' | 'cut' | 'stalled' = 'whole';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((near) => this.relay(near));

  private constructor(private readonly port: number) {}

  static async to(target: string): Promise<Cable> {
    const url = new URL(target);
    const cable = new Cable(Number(url.port));
    await once(cable.server.listen(0, '127.0.0.1'), 'listening');
    url.port = String((cable.server.address() as AddressInfo).port);
    cable.url = url.href.replace(/\/$/, '');
    return cable;
  }

  /** Connections are reset, old and new. */
  cut(): void {
    this.state = 'cut';
    for (const socket of this.sockets) socket.destroy();
  }

  /** Nothing passes and nothing says so, as when a network fails or a service hangs. */
  stall(): void {
    this.state = 'stalled';
    for (const socket of this.sockets) socket.pause();
  }

  mend(): void {
    this.state = 'whole';
    for (const socket of this.sockets) socket.resume();
  }

  /** How many connections are open through it. */
  get connections(): number {
    return this.sockets.size / 2;
  }

  remove(): void {
    this.cut();
    this.server.close();
  }

  private relay(near: Socket): void {
    if (this.state === 'cut') return void near.destroy();
    const far = connect(this.port, '127.0.0.1');
    this.forward(near, far);
    this.forward(far, near);
  }

  private forward(from: Socket, to: Socket): void {
    this.sockets.add(from.setNoDelay());
    from.on('data', (bytes: Buffer) => {
      if (this.dropOn === undefined || !bytes.includes(this.dropOn)) return void to.write(bytes);
      this.dropOn = undefined;
      from.destroy();
    });
    from.on('error', () => undefined);
    from.on('close', () => {
      this.sockets.delete(from);
      to.end();
    });
    if (this.state === 'stalled') from.pause();
  }
}
