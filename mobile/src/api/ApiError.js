const UNREACHABLE = {
  code: 'unreachable',
  message: 'We can’t reach Towfolk. Check your connection and try again.',
};

/** A failed call. It carries the reply's `code`, `fields` and other details; `message` is fit to show. */
export class ApiError extends Error {
  constructor(status = 0, body = undefined, headers = {}) {
    // A reply that isn't ours came from a proxy or a captive portal.
    const { message, ...details } =
      body?.code && body.message ? { ...body, status } : { ...UNREACHABLE, status: 0 };
    super(message);
    Object.assign(this, details);
    this.retryAfterSeconds ??= Number(headers['retry-after']) || undefined;
  }

  /** Whether the same call may succeed soon. */
  get isTemporary() {
    if (this.code === 'quota_exceeded') return false;
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}
