import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { getSharePath } from '@towfolk/domain/site';
import { answerClientErrors } from '../http/clientErrors.js';
import { sendRefusal } from '../http/errorReplies.js';
import { renderErrorPage, renderRetryPage } from './pages/messagePages.js';
import { SiteLinks } from './siteLinks.js';

const SITE_PATH = /^\/(?:$|(?:share|rent|find|terms|privacy|delete-account)\b)/;
// Messaging apps often make the punctuation after a link part of it.
const SHARE_PATH_WITH_SUFFIX = /^\/share\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})[^/]/i;
const URL_WITH_PUNCTUATION = /^(\/\w[\w/?=&%-]*)[.,;:!)\]]+$/;

function findRepairedUrl({ path, originalUrl }) {
  const [, listingId] = path.match(SHARE_PATH_WITH_SUFFIX) ?? [];
  return listingId ? getSharePath(listingId) : originalUrl.match(URL_WITH_PUNCTUATION)?.[1];
}

/** Link previews and crawlers accept any type, so the site's own paths always count. */
const isPageRequest = (request) =>
  ['GET', 'HEAD'].includes(request.method) &&
  !request.headers.authorization &&
  (SITE_PATH.test(request.path) || request.accepts(['json', 'html']) === 'html');

const NOT_FOUND = {
  title: 'We couldn’t find that page',
  message: 'The link may be cut off or out of date. Ask for it again, or search below.',
};

const TOO_LONG = {
  title: 'That link is too long',
  message: 'Something was added to it on its way to you. Ask for it again, or search below.',
};

@Injectable()
@Dependencies(SiteLinks, HttpAdapterHost)
export class ErrorPages {
  constructor(links, adapterHost) {
    Object.assign(this, { links, adapterHost });
  }

  onModuleInit() {
    const httpServer = this.adapterHost.httpAdapter.getHttpServer();
    answerClientErrors(httpServer, renderErrorPage(this.links, TOO_LONG));
  }

  /** Sends `refusal` as a page to a browser, and as JSON to any other client. */
  sendError = (response, refusal) => {
    if (!isPageRequest(response.req)) return sendRefusal(response, refusal);
    const { status, body } = refusal;
    if (status === 429 || status >= 500) {
      if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
      return response.status(status).send(renderRetryPage(this.links, body.message));
    }
    const repairedUrl = findRepairedUrl(response.req);
    return repairedUrl
      ? response.redirect(301, repairedUrl)
      : response.status(status === 400 ? 404 : status).send(renderErrorPage(this.links, NOT_FOUND));
  };
}
