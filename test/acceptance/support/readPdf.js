import {extractText} from 'unpdf';

/** Resolves the text of each page, with runs of white space collapsed. */
export async function readPdfPages(buffer) {
  const {text: pages} = await extractText(new Uint8Array(buffer));
  return pages.map(text => text.replace(/\s+/g, ' '));
}

export async function readPdfText(buffer) {
  return (await readPdfPages(buffer)).join(' ');
}
