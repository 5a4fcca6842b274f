/** An expected "no", with a message fit to show. `details` join the reply. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.body = { code, message, ...details };
  }
}

/** `fields` maps each wrong field to its message; the first one also heads the reply. */
export const invalid = (fields, code = 'invalid_input') =>
  new Refusal(400, code, Object.values(fields)[0], { fields });

export const forbidden = (code, message) => new Refusal(403, code, message);

/** Also the answer to a stranger, who shouldn't learn that the thing exists. */
export const notFound = (thing) => new Refusal(404, 'not_found', `We couldn’t find that ${thing}.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooMany = (message, details) => new Refusal(429, 'rate_limited', message, details);

/** The server can't do it now, and the same request may succeed after `retryAfterSeconds`. */
export const unavailable = (code, message, retryAfterSeconds = 2) =>
  new Refusal(503, code, message, { retryAfterSeconds });
