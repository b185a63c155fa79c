import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { AccountEventListener } from './account-event.listener.js';
import { EventsGateway } from './events.gateway.js';

@Module({
  imports: [AuthModule],
  providers: [EventsGateway, AccountEventListener],
})
export class EventsModule {}
