import escapeHtml from 'escape-html';
import {createRoleStyles} from './roleStyles';
import {toSvgElement} from './toSvgElement';

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function writeElement({tag, attributes, text = ''}) {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => `${toKebabCase(name)}="${value}"`)
    .join(' ');
  return `<${tag} ${attributeText}>${escapeHtml(text)}</${tag}>`;
}

/**
 * The drawing as an inline `<svg>` element, one CSS pixel to a point. Its text
 * inherits the font of the page.
 */
export function writeSvg({width, height, shapes}, palette) {
  const roleStyles = createRoleStyles(palette);
  const content = shapes
    .map(shape => writeElement(toSvgElement(shape, roleStyles)))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
