import { LIVE_PATH, type ClientMessage, type ServerMessage } from '@card-table/protocol';
import Joi from 'joi';
import { once } from 'node:events';
import { WebSocket } from 'ws';

type MessageType = ServerMessage['type'];
type MessageOf<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;

const messageSchema = Joi.object<ServerMessage>();

/** A real WebSocket to `/live` that keeps every message it receives. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  readonly closeCode: Promise<number>;

  private constructor(private readonly socket: WebSocket) {
    this.closeCode = new Promise((resolve) => socket.once('close', resolve));
    socket.on('message', (frame: Buffer) => {
      this.messages.push(Joi.attempt(JSON.parse(frame.toString()), messageSchema));
    });
  }

  static async open(serverUrl: string): Promise<TestSocket> {
    const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
    const testSocket = new TestSocket(socket);
    await once(socket, 'open');
    return testSocket;
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  sendFrame(frame: string | Buffer): void {
    this.socket.send(frame);
  }

  listMessages<Type extends MessageType>(type: Type): MessageOf<Type>[] {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  /** Resolves with the first message, received from `startIndex` on, that `matches` accepts. */
  async waitForMessage(
    matches: (message: ServerMessage) => boolean,
    startIndex = 0,
  ): Promise<ServerMessage> {
    const message = this.messages.slice(startIndex).find(matches);
    if (message) return message;
    await once(this.socket, 'message');
    return this.waitForMessage(matches, startIndex);
  }

  /** Sends `message` and resolves with the next message of one of `replyTypes`. */
  request(message: ClientMessage, ...replyTypes: MessageType[]): Promise<ServerMessage> {
    const startIndex = this.messages.length;
    this.sendFrame(JSON.stringify(message));
    return this.waitForMessage((reply) => replyTypes.includes(reply.type), startIndex);
  }

  subscribe(tableId: string): Promise<ServerMessage> {
    return this.request({ type: 'subscribe', tableId }, 'subscribed', 'subscribe-error');
  }

  /** Once this resolves, every event published before the call has arrived. */
  ping(): Promise<ServerMessage> {
    return this.request({ type: 'ping' }, 'pong');
  }

  async close(): Promise<void> {
    this.socket.close();
    await this.closeCode;
  }
}
