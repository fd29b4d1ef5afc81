import { randomUUID } from 'node:crypto';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { formatCookie, formatExpiredCookie, readCookies } from './cookies.ts';
import { sendHtml, sendMessagePage } from './html.ts';
import { renderPasswordPage } from './idp-pages.ts';
import { renderListPage, renderLocalLoginPage, renderSignedInPage } from './manaba-pages.ts';
import { ASSERTION_PATH, SSO_PATH, type MockContext } from './mock-context.ts';

const SESSION_COOKIE_NAME = '_shibsession_6d6f636b';
const REQUEST_COOKIE_PREFIX = '_opensaml_req_';
const MAX_REQUEST_COOKIE_COUNT = 3;
const OVERSIZED_PADDING_LENGTH = 3 * 1024 * 1024;

export function registerManabaSite(app: FastifyInstance, context: MockContext): void {
  const generationBySessionId = new Map<string, number>();
  const targetPathByRequestId = new Map<string, string>();

  function redirectToIdp(request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const requestCookieNames = Object.keys(readCookies(request)).filter((name) =>
      name.startsWith(REQUEST_COOKIE_PREFIX),
    );
    if (requestCookieNames.length >= MAX_REQUEST_COOKIE_COUNT) {
      return sendMessagePage(reply, 400, 'Request header too large');
    }
    const requestId = randomUUID();
    targetPathByRequestId.set(requestId, request.url);
    const query = new URLSearchParams({ RelayState: `ss:mem:${requestId}` });
    return reply
      .header('set-cookie', formatCookie(REQUEST_COOKIE_PREFIX + requestId, 'pending', '/'))
      .redirect(`${context.origins.idpOrigin}${SSO_PATH}?${query}`);
  }

  app.get<{ Params: { pageName: string } }>('/ct/:pageName', (request, reply) => {
    const { fault, sessionGeneration } = context.state;
    if (fault === 'no_response') return reply;
    if (fault === 'maintenance') return sendMessagePage(reply, 503, 'メンテナンス中です');
    if (fault === 'redirect_loop') return reply.redirect(request.url);
    if (fault === 'third_origin_redirect') return reply.redirect(context.origins.thirdOrigin);
    if (fault === 'local_login_page' || fault === 'password_form_on_manaba') {
      return reply.redirect('/ct/login');
    }
    const sessionId = readCookies(request)[SESSION_COOKIE_NAME] ?? '';
    if (generationBySessionId.get(sessionId) !== sessionGeneration) {
      return redirectToIdp(request, reply);
    }
    return sendContent(request.params.pageName, reply, context);
  });

  app.get('/ct/login', (_request, reply) =>
    sendHtml(
      reply,
      context.state.fault === 'password_form_on_manaba'
        ? renderPasswordPage(context.origins.idpOrigin + SSO_PATH, '', false)
        : renderLocalLoginPage(),
    ),
  );

  app.post<{ Body: { RelayState?: string; SAMLResponse?: string } }>(
    ASSERTION_PATH,
    (request, reply) => {
      const { RelayState = '', SAMLResponse = '' } = request.body;
      const requestId = RelayState.replace('ss:mem:', '');
      const requestCookieName = REQUEST_COOKIE_PREFIX + requestId;
      const targetPath = targetPathByRequestId.get(requestId);
      const isAssertionValid = context.pendingAssertions.delete(SAMLResponse);
      if (!isAssertionValid || !targetPath || !readCookies(request)[requestCookieName]) {
        return sendMessagePage(reply, 500, 'Invalid SAML response');
      }
      const sessionId = randomUUID();
      generationBySessionId.set(sessionId, context.state.sessionGeneration);
      return reply
        .header('set-cookie', formatExpiredCookie(requestCookieName, '/'))
        .header('set-cookie', formatCookie(SESSION_COOKIE_NAME, sessionId, '/'))
        .redirect(targetPath);
    },
  );
}

function sendContent(pageName: string, reply: FastifyReply, context: MockContext): FastifyReply {
  if (pageName === 'home_library_query') return sendList(reply, context);
  if (pageName === 'home') return sendHtml(reply, renderListPage([], context.listLayout));
  const item = context.state.items.find(({ externalId }) => externalId === pageName);
  return item
    ? sendHtml(reply, renderSignedInPage(item.title, ''))
    : sendMessagePage(reply, 404, 'Not found');
}

function sendList(reply: FastifyReply, { state, listLayout }: MockContext): FastifyReply {
  const html = renderListPage(state.items, listLayout);
  switch (state.fault) {
    case 'truncated_list':
      return sendHtml(reply, html.slice(0, html.lastIndexOf('<tr')));
    case 'retired_page':
      return sendHtml(reply, renderSignedInPage('このページは廃止されました', ''));
    case 'redirect_to_home':
      return reply.redirect('/ct/home');
    case 'oversized_page':
      return sendHtml(reply, html + ' '.repeat(OVERSIZED_PADDING_LENGTH));
    default:
      return sendHtml(reply, html);
  }
}
