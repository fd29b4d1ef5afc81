import type { FastifyReply } from 'fastify';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Shibboleth encodes every character of an attribute value that is not alphanumeric. */
export function encodeAttribute(value: string): string {
  return value.replace(
    /[^A-Za-z0-9]/g,
    (character) => `&#x${character.charCodeAt(0).toString(16)};`,
  );
}

export function renderPage(title: string, body: string): string {
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><title>${escapeHtml(title)} (mock)</title></head>
<body>${body}</body></html>`;
}

export function sendHtml(reply: FastifyReply, html: string, status = 200): FastifyReply {
  return reply.status(status).type('text/html; charset=utf-8').send(html);
}

export function sendMessagePage(reply: FastifyReply, status: number, title: string): FastifyReply {
  return sendHtml(reply, renderPage(title, `<h1>${escapeHtml(title)}</h1>`), status);
}
