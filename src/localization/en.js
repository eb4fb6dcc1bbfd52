import commonPart from './parts/common';
import domainPart from './parts/domain';
import settingsPart from './parts/settings';
import projectsPart from './parts/projects';
import openingPart from './parts/opening';
import setPart from './parts/set';
import mediaPart from './parts/media';
import drawingPart from './parts/drawing';
import exportsPart from './parts/exports';
import importsPart from './parts/imports';
import syncPart from './parts/sync';

const parts = [
  commonPart,
  domainPart,
  settingsPart,
  projectsPart,
  openingPart,
  setPart,
  mediaPart,
  drawingPart,
  exportsPart,
  importsPart,
  syncPart,
];

export default {
  ...Object.assign({}, ...parts),
  errors: Object.assign({}, ...parts.map(part => part.errors)),
};
