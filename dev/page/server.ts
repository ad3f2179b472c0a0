import { build } from 'esbuild';
import express from 'express';
import {
  createProxyMiddleware,
  responseInterceptor,
  type RequestHandler,
} from 'http-proxy-middleware';
import { createServer } from 'node:http';
import path from 'node:path';

import { PORTS, URLS } from '../addresses';
import type { MailCatcher } from '../stack/mail-catcher';
import { listenOnLoopback } from '../stack/network';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { buildPageData } from './page-data';

const PAGE_DIRECTORY = path.join(DEV_DIRECTORY, 'page');

async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
    bundle: true,
    minify: true,
    write: false,
    define: { PAGE_DATA: JSON.stringify(buildPageData()) },
  });
  return outputFiles.map(({ text }) => text).join('');
}

/**
 * The server puts the LAN address in photo URLs, for phones. The preview calls the API through
 * this proxy, which points them back at localhost, so it works behind a firewall or a VPN too.
 */
function createPreviewApiProxy(): RequestHandler {
  return createProxyMiddleware({
    target: URLS.api,
    selfHandleResponse: true,
    on: {
      proxyRes: responseInterceptor(async (body, { headers }) =>
        headers['content-type']?.startsWith('application/json')
          ? body.toString().replaceAll(URLS.apiForPhones, URLS.devPage)
          : body,
      ),
    },
  });
}

export async function startDevPageServer(mailCatcher: MailCatcher): Promise<void> {
  const script = await bundlePageScript();
  const apiProxy = createPreviewApiProxy();

  const app = express();
  app.use(express.static(path.join(PAGE_DIRECTORY, 'public')));
  app.use('/assets', express.static(path.join(ROOT_DIRECTORY, 'assets')));
  app.get('/page.js', (_request, response) => response.type('js').send(script));
  app.get('/mailed-codes', (_request, response) => response.json(mailCatcher.getCodes()));
  app.use(apiProxy);

  await listenOnLoopback(createServer(app).on('upgrade', apiProxy.upgrade), PORTS.devPage);
}
