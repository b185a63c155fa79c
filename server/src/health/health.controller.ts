import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type Health, healthSchema } from './health.schema.js';
import { HealthService } from './health.service.js';

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrors()
  getHealth(): Promise<Health> {
    return this.healthService.checkHealth();
  }
}
