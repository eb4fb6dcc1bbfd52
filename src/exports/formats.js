// A writer is imported on first use, so that its library is not evaluated at
// start-up. Each takes `{snapshot, path, job}`. The keys are the file extensions.
export const FORMATS = {
  pdf: {
    mimeType: 'application/pdf',
    loadWriter: async () => (await import('./pdf/writePdf')).writePdf,
  },
  xlsx: {
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    loadWriter: async () => (await import('./xlsx/writeXlsx')).writeXlsx,
  },
  json: {
    mimeType: 'application/json',
    loadWriter: async () => (await import('./data/writeJson')).writeJson,
  },
  xml: {
    mimeType: 'application/xml',
    loadWriter: async () => (await import('./data/writeXml')).writeXml,
  },
  zip: {
    mimeType: 'application/zip',
    loadWriter: async () => (await import('./zip/writeZip')).writeZip,
  },
};
