import {createRequire} from 'node:module';
import {json} from 'node:stream/consumers';

// Vite bundles its configuration, which breaks an import of CommonJS.
const {findChromium} = createRequire(import.meta.url)('../findChromium.js');

async function launchBrowser() {
  const {chromium} = await import('@playwright/test');
  return chromium.launch({executablePath: findChromium()});
}

async function printHtml(browser, html) {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  try {
    await page.setContent(html);
    return await page.pdf({format: 'A4', printBackground: true});
  } finally {
    await page.close();
  }
}

// Another site cannot send this content type without passing a CORS preflight.
const isJsonPost = ({method, headers}) =>
  method === 'POST' && headers['content-type'] === 'application/json';

/** Serves `POST /print`, which answers `{html}` with an A4 PDF. */
export function createPrintPlugin() {
  let browserPromise = null;

  async function handleRequest(request, response) {
    if (!isJsonPost(request)) {
      response.writeHead(400).end('Expected a POST of application/json');
      return;
    }
    try {
      const {html} = await json(request);
      browserPromise ??= launchBrowser();
      const pdf = await printHtml(await browserPromise, html);
      response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
    } catch (error) {
      response.writeHead(500).end(error.message);
      await closeBrowser();
    }
  }

  async function closeBrowser() {
    const closingPromise = browserPromise;
    browserPromise = null;
    // A failed launch has already been reported to its request.
    const browser = await closingPromise?.catch(() => null);
    await browser?.close();
  }

  function configureServer(server) {
    server.middlewares.use('/print', handleRequest);
    server.httpServer.once('close', closeBrowser);
  }

  return {
    name: 'mullion:print',
    configureServer,
    configurePreviewServer: configureServer,
  };
}
