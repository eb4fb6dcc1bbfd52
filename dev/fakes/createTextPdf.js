import {encodeUtf8} from './encoding';

/** Returns a valid one-page A4 PDF. `lines` holds ASCII without parentheses. */
export function createTextPdf(lines) {
  const text = lines.map(line => `(${line}) Tj T*`).join(' ');
  const content = `BT /F1 14 Tf 22 TL 60 770 Td ${text} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let xref = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return encodeUtf8(body + xref + trailer);
}
