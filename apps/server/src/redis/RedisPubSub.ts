import type { ChainableCommander, Redis } from 'ioredis';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { ChannelListeners } from '../ChannelListeners';
import type { PubSub, Unsubscribe } from '../pubSub';
import { connectToRedis } from './redisClient';

/** Every process subscribes to it, so its subscriber count is the number of processes. */
const PROCESSES_CHANNEL = 'processes';
/** Only an unanswered command reveals a half-open connection. */
const PING_INTERVAL_MS = 5_000;

/** A failed command means a lost connection, which `connectToRedis` logs. */
async function ignoreFailure(command: Promise<unknown>): Promise<void> {
  await Promise.allSettled([command]);
}

/** Delivers to this process's listeners directly, so they do not depend on Redis. */
export class RedisPubSub implements PubSub {
  /** Prefixes each message, so that this process can skip its own. */
  private readonly publisherId = randomUUID();
  private readonly listeners = new ChannelListeners();
  private readonly reconnectListeners: (() => void)[] = [];
  private readonly subscriber: Redis;
  private batch: ChainableCommander | null = null;
  // Redis answers one connection's commands in order, so the last stands for all.
  private lastPublish = Promise.resolve();
  private lastSubscribe = Promise.resolve();
  private pingInterval: NodeJS.Timeout | undefined;

  constructor(
    private readonly publisher: Redis,
    private readonly logger: Logger,
  ) {
    this.subscriber = publisher.duplicate();
    this.subscriber.on('message', (channel: string, payload: string) => {
      if (payload.startsWith(this.publisherId)) return;
      this.listeners.emit(channel, payload.slice(this.publisherId.length));
    });
  }

  async start(): Promise<void> {
    await connectToRedis(this.publisher, this.logger);
    await connectToRedis(this.subscriber, this.logger);
    await this.subscribeToAllChannels();
    this.subscriber.on('ready', () => void this.handleReconnect());
    this.pingInterval = setInterval(
      () => void ignoreFailure(this.subscriber.ping()),
      PING_INTERVAL_MS,
    );
  }

  async close(): Promise<void> {
    clearInterval(this.pingInterval);
    await this.flush();
    this.publisher.disconnect();
    this.subscriber.disconnect();
  }

  publish(channel: string, message: string): void {
    if (this.publisher.status === 'ready') {
      this.getBatch().publish(channel, this.publisherId + message);
    }
    this.listeners.emit(channel, message);
  }

  subscribe(channel: string, listener: (message: string) => void): Unsubscribe {
    if (!this.listeners.has(channel)) {
      this.lastSubscribe = ignoreFailure(this.subscriber.subscribe(channel));
    }
    this.listeners.add(channel, listener);
    return () => {
      this.listeners.remove(channel, listener);
      if (this.listeners.has(channel)) return;
      void ignoreFailure(this.subscriber.unsubscribe(channel));
    };
  }

  mayHaveListeners(): boolean {
    return true;
  }

  async flush(): Promise<void> {
    await Promise.all([this.lastSubscribe, this.lastPublish]);
  }

  onReconnect(listener: () => void): void {
    this.reconnectListeners.push(listener);
  }

  isConnected(): boolean {
    return this.publisher.status === 'ready' && this.subscriber.status === 'ready';
  }

  async hasOtherProcesses(): Promise<boolean> {
    const [, processCount] = await this.publisher.pubsub('NUMSUB', PROCESSES_CHANNEL);
    return Number(processCount) > 1;
  }

  /**
   * One tick's messages form one MULTI. Another process's `hand` therefore cannot come between a
   * `hand` and its `state`, and a process that is killed publishes all of a move or none of it.
   */
  private getBatch(): ChainableCommander {
    if (this.batch) return this.batch;
    const batch = this.publisher.multi();
    this.batch = batch;
    const tickEnd = new Promise((resolve) => process.nextTick(resolve));
    this.lastPublish = tickEnd.then(() => {
      this.batch = null;
      return ignoreFailure(batch.exec());
    });
    return batch;
  }

  private subscribeToAllChannels(): Promise<void> {
    const channels = [PROCESSES_CHANNEL, ...this.listeners.listChannels()];
    // An array, since this many arguments could overflow the stack.
    this.lastSubscribe = ignoreFailure(this.subscriber.call('subscribe', channels));
    return this.lastSubscribe;
  }

  private async handleReconnect(): Promise<void> {
    await this.subscribeToAllChannels();
    for (const listener of this.reconnectListeners) listener();
  }
}
