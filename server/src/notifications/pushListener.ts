import {EventEmitter} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import {CONNECTION_OPTIONS} from '../database/connection';

const RECONNECT_DELAY_MS = 500;

export interface PushListener {
  /**
   * Calls `onSignal` when the session may have new messages, and when the
   * listener closes. Returns the function that unsubscribes.
   */
  subscribe(authSessionId: string, onSignal: () => void): () => void;
  close(): Promise<void>;
}

/** Keeps one connection in LISTEN for the process, and reconnects when it is lost. */
export const startPushListener = async (
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<PushListener> => {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  const signalAllSubscribers = (): void =>
    emitter.eventNames().forEach(name => emitter.emit(name));
  const logConnectionError = (error: unknown): void =>
    log.warn({err: error}, 'push listener connection failed');

  const connectClient = async (): Promise<void> => {
    client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: databaseUrl,
    });
    client.on('notification', ({payload = ''}) => emitter.emit(payload));
    client.on('error', logConnectionError);
    client.once('end', () => {
      if (!isClosed) {
        reconnectTimer = setTimeout(
          () => connectClient().catch(logConnectionError),
          RECONNECT_DELAY_MS,
        );
      }
    });
    await client.connect();
    await client.query('LISTEN push_messages');
    log.info('push listener connected');
    // NOTIFY events sent while disconnected are lost, so every poll checks again.
    signalAllSubscribers();
  };
  await connectClient();

  return {
    subscribe: (authSessionId, onSignal) => {
      if (isClosed) {
        onSignal();
      }
      emitter.on(authSessionId, onSignal);
      return () => emitter.off(authSessionId, onSignal);
    },
    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      signalAllSubscribers();
      await client.end();
    },
  };
};
