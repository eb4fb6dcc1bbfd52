const BUILDINGS = ['Flat', 'Cottage', 'Villa', 'Unit', 'Studio', 'Lodge'];
const CLIENTS = [
  'Harbour Lettings',
  'Elm Build Ltd',
  'County Estates',
  'Müller Fenster',
  'Kowalski Okna',
];
const STREETS = ['Quay Street', 'Mill Lane', 'College Road', 'Station Road'];
const ROOMS = ['Kitchen', 'Bedroom', 'Living room', 'Bathroom', 'Study'];
const STATUSES = ['draft', 'active', 'closed'];
const HOUR_MS = 3_600_000;
const LATEST_EDIT_TIME = Date.UTC(2026, 0, 5, 16);

/** A Lehmer generator of integers in [min, max], so that runs are repeatable. */
function createRandomInteger(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + (state % (max - min + 1));
  };
}

/** Returns fully measured windows, of which about one in four has a warning. */
export function generateOpenings({openingCount, photos = [], seed = 1}) {
  const getInteger = createRandomInteger(seed);
  return Array.from({length: openingCount}, (_, index) => {
    const width = getInteger(600, 2200);
    const height = getInteger(700, 1800);
    const diagonal = Math.round(Math.hypot(width, height));
    const maxDeviation = getInteger(1, 4) === 1 ? 14 : 4;
    const addDeviation = length => length + getInteger(0, maxDeviation);
    return {
      label: `W${index + 1}`,
      type: 'window',
      room: ROOMS[getInteger(0, ROOMS.length - 1)],
      floor: String(getInteger(0, 3)),
      wTop: addDeviation(width),
      wMid: width,
      wBottom: addDeviation(width),
      hLeft: addDeviation(height),
      hCentre: addDeviation(height),
      hRight: height,
      diag1: diagonal,
      diag2: addDeviation(diagonal),
      depth: getInteger(240, 420),
      sillHeight: getInteger(800, 1100),
      photos,
    };
  });
}

/**
 * Returns input for seedProjects, most recently edited first. The first project
 * is the draft "Flat 1". Each opening gets `photoCount` copies of `photo`.
 */
export function generateProjects({
  projectCount,
  openingCount,
  photoCount = 0,
  photo = {},
  seed = 1,
}) {
  const photos = Array(photoCount).fill(photo);
  return Array.from({length: projectCount}, (_, index) => {
    const pickItem = items => items[index % items.length];
    return {
      name: `${pickItem(BUILDINGS)} ${index + 1}`,
      client: pickItem(CLIENTS),
      site: `${index + 1} ${pickItem(STREETS)}`,
      context: pickItem(['replacement', 'new']),
      status: pickItem(STATUSES),
      editedAt: LATEST_EDIT_TIME - index * HOUR_MS,
      openings: generateOpenings({openingCount, photos, seed: seed + index}),
    };
  });
}
