import { IoAdapter } from '@nestjs/platform-socket.io';
import type { Server, ServerOptions } from 'socket.io';

/** The browser preview is served from another port. A phone needs no CORS. */
export class CorsIoAdapter extends IoAdapter {
  override createIOServer(port: number, options: ServerOptions): Server {
    return super.createIOServer(port, { ...options, cors: { origin: '*' } });
  }
}
