import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createExpoOptions, PREVIEW_DIRECTORY } from '@campus/dev/scripts/expo-cli.ts';
import { copyVendorFiles } from '@campus/dev/scripts/vendor-files.ts';
import fastifyStatic from '@fastify/static';
import { execa } from 'execa';
import Fastify, { type FastifyInstance } from 'fastify';

export type PreviewServer = { url: string; close: () => Promise<void> };

type CachedResponse = { status: number; contentType: string; body: Buffer };

async function serveStaticExport(app: FastifyInstance): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'campus-preview-'));
  await copyVendorFiles();
  await execa(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    createExpoOptions(PREVIEW_DIRECTORY),
  );
  await app.register(fastifyStatic, { root: outputDirectory, maxAge: '1h' });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  app.addHook('onClose', () => rm(outputDirectory, { recursive: true }));
}

async function fetchResponse(url: URL): Promise<CachedResponse> {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** Requests each file from Metro once, so a run sees one version of the source. */
async function serveMetroSnapshot(app: FastifyInstance, metroUrl: string): Promise<void> {
  const responses = new Map<string, Promise<CachedResponse>>();
  function getResponse(path: string): Promise<CachedResponse> {
    const response = responses.get(path) ?? fetchResponse(new URL(path, metroUrl));
    responses.set(path, response);
    return response;
  }

  const html = (await getResponse('/')).body.toString();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`PREVIEW_URL ${metroUrl} returned a page without a script.`);
  const bundle = await getResponse(bundlePath.replaceAll('&amp;', '&'));
  if (bundle.status !== 200) {
    throw new Error(`Metro cannot build the preview: ${bundle.body.toString().slice(0, 1500)}`);
  }

  app.get('/*', async (request, reply) => {
    const isNavigation = request.headers['sec-fetch-mode'] === 'navigate';
    const { status, contentType, body } = await getResponse(isNavigation ? '/' : request.url);
    return reply
      .status(status)
      .type(contentType)
      .header('cache-control', 'max-age=3600')
      .send(body);
  });
}

/** Serves the Metro server at `PREVIEW_URL` when that is set, and a new static export otherwise. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const app = Fastify({ forceCloseConnections: true });
  const metroUrl = process.env.PREVIEW_URL;
  await (metroUrl ? serveMetroSnapshot(app, metroUrl) : serveStaticExport(app));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
