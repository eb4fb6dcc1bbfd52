import {createRequire} from 'node:module';
import {json} from 'node:stream/consumers';
import pLimit from 'p-limit';

// Vite bundles its configuration, which breaks an import of CommonJS.
const {findChromium} = createRequire(import.meta.url)('../findChromium.js');

async function launchBrowser() {
  const {chromium} = await import('@playwright/test');
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
}

// Another site cannot send this content type without passing a CORS preflight.
const isJsonPost = ({method, headers}) =>
  method === 'POST' && headers['content-type'] === 'application/json';

/** Serves `POST /print`, which answers `{html}` with an A4 PDF. */
export function createPrintPlugin() {
  // Opening a page takes longer than printing, so requests queue for one page.
  const enqueue = pLimit(1);
  let browser = null;
  let page = null;

  async function closeBrowser() {
    const closingBrowser = browser;
    browser = null;
    page = null;
    await closingBrowser?.close();
  }

  async function printHtml(html) {
    try {
      browser ??= await launchBrowser();
      page ??= await browser.newPage({javaScriptEnabled: false, offline: true});
      await page.setContent(html);
      return await page.pdf({format: 'A4', printBackground: true});
    } catch (error) {
      await closeBrowser();
      throw error;
    }
  }

  async function handleRequest(request, response) {
    if (!isJsonPost(request)) {
      response.writeHead(400).end('Expected a POST of application/json');
      return;
    }
    try {
      const {html} = await json(request);
      const pdf = await enqueue(printHtml, html);
      response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  }

  function configureServer(server) {
    server.middlewares.use('/print', handleRequest);
    server.httpServer.once('close', () => enqueue(closeBrowser));
  }

  return {
    name: 'mullion:print',
    configureServer,
    configurePreviewServer: configureServer,
  };
}
