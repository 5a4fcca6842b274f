import axios from 'axios';
import { noteServerTime } from '../stores/clock';
import { endSession, useSession } from '../stores/session';
import { LIVE } from './queryClient';

const TIMEOUT_MS = 30_000;
// Some changes come with no event, like a deadline that passes or a photo link that expires.
const RECHECK_MS = 30_000;
const UNREACHABLE = { message: 'We can’t reach Towfolk. Check your connection and try again.' };

/** Gives the reply's body, or throws an error with the refusal's `code`, `message` and `fields`. */
async function send(request) {
  const { token } = useSession.getState();
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const reply = await axios({ baseURL: '/staff', timeout: TIMEOUT_MS, headers, ...request });
    noteServerTime(reply.headers['x-server-time']);
    return reply.data;
  } catch ({ response }) {
    const isStillThatSession = token && token === useSession.getState().token;
    if (response?.status === 401 && isStillThatSession) endSession({ expired: true });
    throw Object.assign(new Error(), response?.data?.code ? response.data : UNREACHABLE);
  }
}

export const get = (url, params) => send({ url, params });

export const post = (url, data) => send({ method: 'post', url, data });

export const put = (url, data) => send({ method: 'put', url, data });

/** A plain link can't carry the session's token. */
export async function downloadFile(url, params, fileName) {
  const href = URL.createObjectURL(await send({ url, params, responseType: 'blob' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Options for `useQuery`. */
export const liveQuery = (url, params) => ({
  queryKey: [LIVE, url, params],
  queryFn: () => get(url, params),
  refetchInterval: RECHECK_MS,
});

/** Options for `useInfiniteQuery`, whose `data` is then every item so far. */
export const livePages = (url, params) => ({
  queryKey: [LIVE, url, params, 'pages'],
  queryFn: ({ pageParam }) => get(url, { ...params, cursor: pageParam }),
  refetchInterval: RECHECK_MS,
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
});
