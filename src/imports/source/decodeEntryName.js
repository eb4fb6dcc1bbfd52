import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// The characters of bytes 128 to 255.
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const utf8Decoder = new TextDecoder('utf-8', {fatal: true});

// macOS writes UTF-8 without setting the flag for it, so the bytes decide.
export function decodeEntryName(bytes) {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    return Array.from(bytes, byte =>
      byte < 128 ? String.fromCharCode(byte) : CODE_PAGE_437[byte - 128],
    ).join('');
  }
}
