import {READING_FIELDS} from 'domain/readingFields';
import {generateOpenings} from './generateProjects';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** `values` is in laser order: widths, heights, diagonals, depth, sill height. */
const toReadings = values =>
  Object.fromEntries(
    values.map((value, index) => [READING_FIELDS[index], value]),
  );

const createOperation = (operation, hingeSide) => ({
  operation,
  hingeSide,
  direction: 'inward',
});

const FLAT_OPENINGS = [
  {
    label: 'W1',
    room: 'Kitchen',
    floor: '4',
    notes: 'Tiled reveal. Keep the existing sill.',
    ...toReadings([1200, 1198, 1202, 1500, 1500, 1497, 1920, 1922, 300, 900]),
    ...createOperation('tiltTurn', 'left'),
    photos: [
      {
        caption: 'From inside',
        dimensionLines: [
          {x1: 0.3, y1: 0.24, x2: 0.7, y2: 0.24, field: 'wTop', text: null},
          {x1: 0.34, y1: 0.16, x2: 0.34, y2: 0.76, field: 'hLeft', text: null},
        ],
      },
      {caption: 'Sill and reveal', width: 1200, height: 1600},
    ],
    attachments: [{name: 'Floor plan.pdf'}],
  },
  {
    label: 'W2',
    room: 'Bedroom',
    floor: '4',
    ...toReadings([1800, 1792, 1803, 1400, 1398, 1401, 2274, 2284, 300, 850]),
    photos: [{caption: 'Cracked plaster, top left'}],
  },
  {
    label: 'B1',
    type: 'balconyDoor',
    room: 'Living room',
    floor: '4',
    ...toReadings([1744, 1742, 1745, 2160, 2158, 2161, 2774, 2776, 300]),
    windowSet: {
      name: 'Balcony unit',
      elements: [
        {
          kind: 'sash',
          width: 800,
          height: 1400,
          bottomOffset: 700,
          ...createOperation('tiltTurn', 'left'),
        },
        {
          kind: 'door',
          width: 900,
          height: 2100,
          ...createOperation('turn', 'right'),
        },
      ],
    },
    photos: [{width: 1200, height: 1600}],
  },
  {
    label: 'D1',
    type: 'door',
    room: 'Hall',
    floor: '4',
    ...toReadings([912, 910, 911, 2082]),
    ...createOperation('turn', 'left'),
  },
  {
    label: 'W3',
    room: 'Bathroom',
    floor: '4',
    ...toReadings([630, 631, 630, 950, 951, 950, 1140, 1141, 300, 1250]),
    ...createOperation('tilt', null),
  },
];

/** Returns input for seedProjects, last edited shortly before `time`. */
export function createSampleProjects(time) {
  return [
    {
      name: 'Flat 4B',
      client: 'Harbour Lettings',
      site: '18 Quay Street, Bristol',
      notes: 'Keys from the concierge. No lift above the third floor.',
      editedAt: time - HOUR_MS / 4,
      openings: FLAT_OPENINGS,
    },
    {
      name: 'Orchard House',
      client: 'Elm Build Ltd',
      site: 'Plot 7, Mill Lane',
      context: 'new',
      status: 'active',
      editedAt: time - DAY_MS,
      openings: generateOpenings({openingCount: 23, seed: 2}),
    },
    {
      name: 'School annex',
      client: 'County Estates',
      site: '2 College Road, Bath',
      status: 'active',
      units: 'cm',
      editedAt: time - 5 * DAY_MS,
      openings: generateOpenings({openingCount: 48, seed: 12}),
    },
    {
      name: 'Bakery shopfront',
      client: 'Northside Bakery',
      site: '91 High Street',
      status: 'closed',
      editedAt: time - 28 * DAY_MS,
      openings: generateOpenings({openingCount: 3, seed: 5}),
    },
  ];
}
