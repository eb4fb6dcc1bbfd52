/** Returns the type, room and floor on one line: "Window · Kitchen · Floor 4". */
export function describeOpening(t, {type, room, floor}) {
  // A named floor, such as "Ground floor", needs no prefix.
  const floorText = /^-?\d+$/.test(floor) ? t('floorNumber', {floor}) : floor;
  return [t(`openingTypes.${type}`), room, floorText]
    .filter(Boolean)
    .join(' · ');
}
