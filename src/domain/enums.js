export const CONTEXTS = ['new', 'replacement'];
export const UNITS = ['mm', 'cm'];
export const STATUSES = ['draft', 'active', 'closed'];
export const OPENING_TYPES = ['window', 'door', 'balconyDoor', 'other'];
export const ELEMENT_KINDS = ['fixed', 'sash', 'door'];
export const OPERATIONS = ['turn', 'tilt', 'tiltTurn', 'sliding', 'fixed'];
export const HINGE_SIDES = ['left', 'right'];
export const DIRECTIONS = ['inward', 'outward'];
export const ATTACHMENT_MIME_PATTERN =
  /^(application\/pdf|image\/[\w.+-]{1,64})$/;

export function isDoorType(openingType) {
  return openingType === 'door' || openingType === 'balconyDoor';
}
