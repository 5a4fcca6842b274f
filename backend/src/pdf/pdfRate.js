/** For `@Throttle`: rendering a PDF occupies the event loop. */
export const PDF_RATE = { default: { limit: 30 } };
