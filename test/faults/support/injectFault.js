import {encodeUtf8} from '../../../dev/fakes/encoding';

const METHODS_BY_SERVICE = {
  database: ['open', 'query', 'executeBatch'],
  documentPicker: ['copyToCache'],
  fileSystem: [
    'appendFile',
    'copyFile',
    'getFileSize',
    'getFreeSpace',
    'hasPath',
    'listDirectory',
    'makeDirectory',
    'moveFile',
    'readChunk',
    'readFile',
    'removePath',
    'writeFile',
  ],
  imageResizer: ['resizeImage'],
  pdfRenderer: ['renderPdf'],
  syncStore: ['getStatus', 'pushRecords', 'pullRecords', 'downloadFile'],
};

// These calls are not atomic. The value is the index of the destination argument.
const DESTINATION_INDEX_BY_METHOD = {
  appendFile: 0,
  copyFile: 1,
  downloadFile: 1,
  writeFile: 0,
};

function isRead(methodName, [sql]) {
  return methodName === 'query'
    ? /^\s*SELECT/.test(sql)
    : /^(get|has|list|read|pull)/.test(methodName);
}

/** After an 'error', later calls work. After a 'crash', none has any effect. */
export const FAULT_KINDS = ['error', 'crash'];

/**
 * Returns `services` with calls that can fail. After `armFault(kind, callIndex)`,
 * the call with that index rejects, and leaves a partial file if it writes one.
 */
export function injectFault(services) {
  let fault = null;
  let callCount = 0;
  let failedCall = null;

  async function failCall(methodName, args) {
    failedCall = `${methodName}(${JSON.stringify(args).slice(0, 160)})`;
    const destination = args[DESTINATION_INDEX_BY_METHOD[methodName]];
    if (destination) {
      await services.fileSystem.writeBytes(destination, encodeUtf8('partial'));
    }
    throw new Error(`Injected ${fault.kind} in ${methodName}`);
  }

  function wrapMethod(service, methodName) {
    return async (...args) => {
      if (failedCall && fault.kind === 'crash') {
        throw new Error(`${methodName} was called after the crash`);
      }
      // A crash at a read leaves the same data as a crash at the next write.
      if (fault?.kind === 'crash' && isRead(methodName, args)) {
        return service[methodName](...args);
      }
      callCount += 1;
      return callCount - 1 === fault?.callIndex
        ? failCall(methodName, args)
        : service[methodName](...args);
    };
  }

  const faultyServices = {...services};
  for (const [name, methodNames] of Object.entries(METHODS_BY_SERVICE)) {
    faultyServices[name] = {...services[name]};
    for (const methodName of methodNames) {
      faultyServices[name][methodName] = wrapMethod(services[name], methodName);
    }
  }

  return {
    services: faultyServices,
    getFailedCall: () => failedCall,
    armFault(kind, callIndex) {
      fault = {kind, callIndex};
      callCount = 0;
    },
  };
}
