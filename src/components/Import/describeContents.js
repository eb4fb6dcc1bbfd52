/** Returns, for example, "5 openings · 9 photos · 1 attachment". */
export function describeContents(
  t,
  {openingCount, photoCount, attachmentCount},
) {
  return [
    t('openingCount', {count: openingCount}),
    photoCount > 0 && t('exportSheet.photoCount', {count: photoCount}),
    attachmentCount > 0 &&
      t('importSheet.attachmentCount', {count: attachmentCount}),
  ]
    .filter(Boolean)
    .join(' · ');
}
