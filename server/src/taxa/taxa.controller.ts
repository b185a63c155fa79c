import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { type TaxaQuery, taxaQuerySchema, type Taxon, taxonSchema } from './taxa.schema.js';
import { TaxaService } from './taxa.service.js';

@Controller('taxa')
export class TaxaController {
  constructor(private readonly taxaService: TaxaService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: z.array(taxonSchema) })
  @ApiErrors('invalid_request')
  searchTaxa(@Query({ schema: taxaQuerySchema }) query: TaxaQuery): Taxon[] {
    return this.taxaService.searchTaxa(query.q);
  }
}
