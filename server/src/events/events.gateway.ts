import { Interval } from '@nestjs/schedule';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Identity } from '../auth/auth.decorators.js';
import { SessionService } from '../auth/session.service.js';
import { HOUR_MS } from '../utils/duration.js';
import type { AccountEvent } from './account-event.js';

interface ServerEvents {
  changed: (event: { cursor: number }) => void;
}

type AccountServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Identity>;
type AccountSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, Identity>;

/** Each socket is in two rooms, named by its account id and its session id. */
@WebSocketGateway({ serveClient: false, maxHttpBufferSize: 4096 })
export class EventsGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer()
  private readonly server!: AccountServer;

  constructor(private readonly sessionService: SessionService) {}

  afterInit(server: AccountServer): void {
    server.use((socket, next) => {
      this.sessionService.authenticateToken(socket.handshake.auth.token).then(
        (identity) => {
          if (!identity) return next(new Error('unauthorized'));
          socket.data = identity;
          next();
        },
        // A client reconnects after a closed transport, but not after a refused handshake.
        () => socket.conn.close(),
      );
    });
  }

  async handleConnection(socket: AccountSocket): Promise<void> {
    await socket.join([socket.data.accountId, socket.data.sessionId]);
    // A revocation between the handshake and the join reached no room.
    await this.revalidateSockets([socket]).catch(() => socket.conn.close());
  }

  handleEvent(event: AccountEvent): void {
    switch (event.type) {
      case 'recordsChanged':
        this.server.to(event.accountId).emit('changed', { cursor: event.cursor });
        break;
      case 'sessionRevoked':
        this.server.in(event.sessionId).disconnectSockets(true);
        break;
      case 'accountDeleted':
        this.server.in(event.accountId).disconnectSockets(true);
        break;
    }
  }

  /** Replaces the events that were missed while the listener was down, and ends expired sessions. */
  @Interval(HOUR_MS)
  async recoverMissedEvents(): Promise<void> {
    const cursorBySessionId = await this.revalidateSockets([
      ...this.server.sockets.sockets.values(),
    ]);
    for (const [sessionId, cursor] of cursorBySessionId) {
      this.server.to(sessionId).emit('changed', { cursor });
    }
  }

  /** Disconnects the sockets of ended sessions, and returns the account cursors of the others. */
  private async revalidateSockets(sockets: AccountSocket[]): Promise<Map<string, number>> {
    const cursorBySessionId = await this.sessionService.getLiveSessionCursors(
      sockets.map((socket) => socket.data.sessionId),
    );
    for (const socket of sockets) {
      if (!cursorBySessionId.has(socket.data.sessionId)) socket.disconnect(true);
    }
    return cursorBySessionId;
  }
}
