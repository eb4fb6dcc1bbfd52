import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import fc from 'fast-check';
import {validateXML} from 'xmllint-wasm';
import {updateSettings} from 'store/settings/commands';
import {arbitraryProject} from '../support/arbitraryProject';
import {
  MEASURED_OPENING,
  SET_OPENING,
  createAttachment,
  createPhoto,
  setUpProject,
} from '../support/fixtures';
import {readXml} from '../support/readers';

const readSchema = name =>
  fs.readFileSync(path.join(__dirname, '../../../docs/schemas', name), 'utf8');

const DIMENSION_LINE = {
  x1: 1e-7,
  y1: 0.25,
  x2: 1,
  y2: 0.25,
  field: 'wTop',
  text: null,
};
const COMPANY = {
  companyName: 'Avon Glazing',
  surveyorName: 'Sam Reed',
  contactDetails: '0117 496 0000',
};
const FULL_PROJECT = {
  client: 'Harbour Lettings',
  site: '18 Quay Street',
  notes: 'A & B <1>\u000B\uFFFF🏠',
  units: 'cm',
  gapSide: 12,
  openings: [
    {
      ...MEASURED_OPENING,
      room: 'Kitchen',
      floor: '4',
      notes: 'Tiled reveal',
      operation: 'tiltTurn',
      hingeSide: 'left',
      direction: 'inward',
      copiedFields: ['wTop'],
      photos: [
        createPhoto({caption: 'Sill', dimensionLines: [DIMENSION_LINE]}),
      ],
      attachments: [createAttachment('plan.pdf')],
    },
    SET_OPENING,
  ],
};
const PROJECTS = [
  FULL_PROJECT,
  {openings: []},
  ...fc.sample(arbitraryProject, {seed: 7, numRuns: 12}),
];

async function exportProjects(format) {
  const texts = [];
  for (const project of PROJECTS) {
    const {exportBytes} = await setUpProject(project, COMPANY);
    texts.push((await exportBytes(format)).toString());
  }
  return texts;
}

test('the JSON conforms to the JSON Schema', async () => {
  const validate = new Ajv().compile(
    JSON.parse(readSchema('mullion-project.schema.json')),
  );

  for (const text of await exportProjects('json')) {
    validate(JSON.parse(text));
    expect(validate.errors).toBeNull();
  }
});

test('the XML conforms to the XSD', async () => {
  const texts = await exportProjects('xml');

  const result = await validateXML({
    xml: texts.map((contents, index) => ({fileName: `${index}.xml`, contents})),
    schema: readSchema('mullion-project.xsd'),
  });

  expect(result).toMatchObject({valid: true, errors: []});
});

test('the JSON holds the stored fields, in millimetres in a cm project', async () => {
  const {projectId, openingIds, exportJson} = await setUpProject(
    FULL_PROJECT,
    COMPANY,
  );

  expect(await exportJson()).toMatchObject({
    exportedAt: '2026-03-12T09:30:00.000Z',
    company: COMPANY,
    project: {id: projectId, units: 'cm', gapSide: 12, gapTop: 20},
    openings: [
      {
        id: openingIds[0],
        readings: {...MEASURED_OPENING, diag1: null},
        operation: 'tiltTurn',
        hingeSide: 'left',
        direction: 'inward',
        copiedFields: ['wTop'],
        photos: [{caption: 'Sill', dimensionLines: [DIMENSION_LINE]}],
        attachments: [{name: 'plan.pdf', mime: 'application/pdf'}],
      },
      {id: openingIds[1], windowSet: SET_OPENING.windowSet},
    ],
  });
});

test('the size to order is the set where there is one', async () => {
  const {exportJson} = await setUpProject({openings: [SET_OPENING]});

  expect((await exportJson()).openings[0].result).toMatchObject({
    recommendedFrame: {width: 1712, height: 2108},
    orderSize: {width: 1700, height: 2100},
  });
});

test('the XML omits an absent value and keeps a zero', async () => {
  const {exportBytes} = await setUpProject({openings: [SET_OPENING]});

  const [opening] = readXml(await exportBytes('xml')).openings.opening;

  expect(opening.readings).not.toHaveProperty('diag1');
  expect(opening.windowSet.elements.element[1].bottomOffset).toBe('0');
});

test.each(['json', 'xml'])(
  'the %s does not depend on the report language',
  async format => {
    const {store, exportBytes} = await setUpProject(FULL_PROJECT);
    const englishFile = await exportBytes(format);

    await updateSettings(store, {reportLanguage: 'de'});

    expect(await exportBytes(format)).toEqual(englishFile);
  },
);
