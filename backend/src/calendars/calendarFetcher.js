import { CALENDAR_TIMEOUT_SECONDS, MAX_CALENDAR_MB } from '@towfolk/domain/calendars';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { CalendarError } from './calendarError.js';

const MAX_REDIRECTS = 5;

const FAILURE_CODES_BY_STATUS = {
  401: 'sign_in_required',
  403: 'sign_in_required',
  404: 'not_found',
  410: 'not_found',
};

function getFailureCode(error) {
  if (axios.isCancel(error)) return 'timeout';
  // Neither library gives these two errors a code of their own.
  if (error.message.includes(' is not allowed. Because')) return 'private_address';
  if (error.message.startsWith('maxContentLength')) return 'too_large';
  if (error.response) return FAILURE_CODES_BY_STATUS[error.response.status] ?? 'site_error';
  return 'unreachable';
}

/**
 * The production `calendarFetcher`. Its agents check the resolved address of every connection, so
 * neither a redirect nor a DNS record can reach a private network. `agentOptions` go to them.
 */
export function createCalendarFetcher({
  timeoutMs = CALENDAR_TIMEOUT_SECONDS * 1000,
  agentOptions,
} = {}) {
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy from the environment, the agents would check only the proxy's address.
    proxy: false,
    maxRedirects: MAX_REDIRECTS,
    maxContentLength: MAX_CALENDAR_MB * 1024 * 1024,
    responseType: 'text',
    headers: { Accept: 'text/calendar, */*;q=0.5', 'User-Agent': 'Towfolk calendar sync' },
  });
  return {
    /** The response's body. Rejects with a CalendarError. */
    async fetchText(url) {
      try {
        return (await client.get(url, { signal: AbortSignal.timeout(timeoutMs) })).data;
      } catch (error) {
        throw new CalendarError(getFailureCode(error));
      }
    },
  };
}
