import { createSecretKey } from 'node:crypto';
import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerModule } from '@nestjs/throttler';
import { SETTINGS } from '../config/parts.js';
import { AccessGuard } from './access.guard.js';
import { GoogleTokens } from './googleTokens.js';
import { createThrottlerOptions, RateLimitGuard } from './rateLimit.guard.js';
import { Sessions } from './sessions.js';
import { SessionsGateway } from './sessions.gateway.js';
import { SignInController } from './signIn.controller.js';

@Global()
@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [SETTINGS],
      // A key object spares jsonwebtoken from parsing the secret on each request.
      useFactory: (settings) => ({
        secret: createSecretKey(settings.SESSION_SECRET, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    ThrottlerModule.forRootAsync({ inject: [SETTINGS], useFactory: createThrottlerOptions }),
  ],
  controllers: [SignInController],
  providers: [
    GoogleTokens,
    Sessions,
    SessionsGateway,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [Sessions],
})
export class SessionsModule {}
