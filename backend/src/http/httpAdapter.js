import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

/** A subclass of `BaseClass` whose instances also inherit from `prototype`. */
function createSubclass(BaseClass, prototype) {
  class Subclass extends BaseClass {}
  Object.setPrototypeOf(Subclass.prototype, prototype);
  return Subclass;
}

/**
 * Express sets the prototype of each request and response. Changing a live object's prototype
 * deoptimizes all code that touches it and allocates in V8's old generation, so this adapter has
 * Node construct both with their final prototypes.
 */
export class HttpAdapter extends ExpressAdapter {
  initHttpServer(options) {
    // The base method also installs Nest's graceful shutdown of keep-alive connections.
    super.initHttpServer(options);
    const express = this.getInstance();
    const Request = createSubclass(IncomingMessage, express.request);
    const Response = createSubclass(ServerResponse, express.response);
    express.request = Request.prototype;
    express.response = Response.prototype;
    this.setHttpServer(
      createServer({ IncomingMessage: Request, ServerResponse: Response }, express),
    );
  }
}
