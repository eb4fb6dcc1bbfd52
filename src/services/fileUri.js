const FILE_SCHEME = 'file://';

/** Encodes each segment, because a URL parser gives `#`, `?` and `%` a meaning. */
export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs removes the scheme of a `file://` URI but does not decode it. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
