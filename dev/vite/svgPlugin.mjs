import fs from 'node:fs/promises';
import {transform} from '@svgr/core';

const SVGR_OPTIONS = {native: true, plugins: ['@svgr/plugin-jsx']};

/** Loads an .svg file as a react-native-svg component, as Metro does. */
export function createSvgPlugin() {
  return {
    name: 'mullion:svg',
    enforce: 'pre',
    async load(id) {
      const [filePath] = id.split('?');
      if (!filePath.endsWith('.svg')) {
        return null;
      }
      return transform(await fs.readFile(filePath, 'utf8'), SVGR_OPTIONS);
    },
  };
}
