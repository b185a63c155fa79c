import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import pg from 'pg';
import { Settings } from '../config/settings.js';
import { createConnectionOptions } from '../database/connection.js';
import { summarizeError } from '../errors/error-cause.js';
import { ACCOUNT_EVENT_CHANNEL, accountEventSchema } from './account-event.js';
import { EventsGateway } from './events.gateway.js';

const RECONNECT_DELAY_MS = 500;

/** Forwards PostgreSQL notifications to the gateway, on a dedicated connection that reconnects. */
@Injectable()
export class AccountEventListener implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly logger = new Logger(AccountEventListener.name);
  private readonly shutdownController = new AbortController();
  private listenLoop?: Promise<void>;

  constructor(
    private readonly settings: Settings,
    private readonly gateway: EventsGateway,
  ) {}

  /** Waits for the first attempt, so that an instance that accepts sockets is already listening. */
  onApplicationBootstrap(): Promise<void> {
    return new Promise((resolve) => {
      this.listenLoop = this.listenUntilShutdown(resolve);
    });
  }

  async onApplicationShutdown(): Promise<void> {
    this.shutdownController.abort();
    await this.listenLoop;
  }

  private async listenUntilShutdown(onAttempt: () => void): Promise<void> {
    const { signal } = this.shutdownController;
    while (!signal.aborted) {
      try {
        await this.listenUntilDisconnected(onAttempt);
      } catch (error) {
        onAttempt();
        if (signal.aborted) return;
        this.logger.warn({
          msg: 'The event listener is reconnecting.',
          cause: summarizeError(error),
        });
        await setTimeout(RECONNECT_DELAY_MS);
      }
    }
  }

  private async listenUntilDisconnected(onListening: () => void): Promise<void> {
    const client = new pg.Client(createConnectionOptions(this.settings.databaseUrl));
    // `pg` can emit several errors for one lost connection, and an unhandled one ends the process.
    client.on('error', () => void client.end());
    client.on('notification', ({ payload }) => this.forwardEvent(payload));
    const startListening = async (): Promise<void> => {
      await client.connect();
      await client.query(`listen ${ACCOUNT_EVENT_CHANNEL}`);
      await this.gateway.recoverMissedEvents();
      onListening();
    };
    try {
      await Promise.all([
        once(client, 'end', { signal: this.shutdownController.signal }),
        startListening(),
      ]);
    } finally {
      await client.end();
    }
  }

  private forwardEvent(payload = ''): void {
    try {
      this.gateway.handleEvent(accountEventSchema.parse(JSON.parse(payload)));
    } catch (error) {
      // A newer instance can publish an event that this version does not know.
      this.logger.warn({ msg: 'An account event was ignored.', cause: summarizeError(error) });
    }
  }
}
