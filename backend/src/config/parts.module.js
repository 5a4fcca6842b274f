import { Module } from '@nestjs/common';

@Module({})
export class PartsModule {
  static providing(parts) {
    return {
      module: PartsModule,
      global: true,
      providers: Object.entries(parts).map(([provide, useValue]) => ({ provide, useValue })),
      exports: Object.keys(parts),
    };
  }
}
