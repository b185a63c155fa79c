import { Module } from '@nestjs/common';
import { TaxaController } from './taxa.controller.js';
import { TaxaService } from './taxa.service.js';

@Module({
  controllers: [TaxaController],
  providers: [TaxaService],
  exports: [TaxaService],
})
export class TaxaModule {}
