/** Returns, for example, "5 openings · 1 set · 9 photos · 1 attachment". */
export function describeContents(
  t,
  {openingCount, setCount = 0, photoCount, attachmentCount = 0},
) {
  return [
    t('openingCount', {count: openingCount}),
    setCount > 0 && t('exportSheet.setCount', {count: setCount}),
    photoCount > 0 && t('exportSheet.photoCount', {count: photoCount}),
    attachmentCount > 0 &&
      t('importSheet.attachmentCount', {count: attachmentCount}),
  ]
    .filter(Boolean)
    .join(' · ');
}
