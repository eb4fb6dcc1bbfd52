/** Prints through the preview server's Chromium; see vite/printPlugin.mjs. */
export async function printHtml(html) {
  const response = await fetch('/print', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({html}),
  });
  if (!response.ok) {
    throw new Error(`POST /print failed: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
