/** `deviceLocales` holds BCP 47 tags in the user's order of preference. */
export function createFakeLocale({deviceLocales}) {
  return {
    getDeviceLocale: () => deviceLocales[0],

    // As in react-native-localize, a tag falls back to its bare language code.
    findBestLanguage: languages =>
      deviceLocales
        .flatMap(tag => [tag, tag.split('-')[0]])
        .find(tag => languages.includes(tag)),
  };
}
