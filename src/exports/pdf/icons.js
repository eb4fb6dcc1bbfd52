import {lightColors} from 'theme/colors';
import {trustMarkup} from './html';

// The bundler turns assets/*.svg into components, so the report has its own markup.

const createIcon = pathData =>
  trustMarkup(
    `<svg class="icon" viewBox="0 0 24 24"><path d="${pathData}"/></svg>`,
  );

export const CHECK_ICON = createIcon('M20 6 9 17l-5-5');
export const WARNING_ICON = createIcon('M12 3 2 21h20zM12 10v4M12 17.5v.01');

const {surfaceInverse, textOnInverse, accent} = lightColors;

export const APP_MARK = trustMarkup(
  `<svg class="mark" viewBox="0 0 64 64" fill="none" stroke-width="3">
    <rect width="64" height="64" rx="14" fill="${surfaceInverse}"/>
    <rect x="17" y="14" width="30" height="36" rx="2" stroke="${textOnInverse}"/>
    <path d="M32 14v36" stroke="${textOnInverse}"/>
    <path d="M17 36h30" stroke="${accent}"/>
    <circle cx="47" cy="36" r="4.2" fill="${accent}"/>
  </svg>`,
);
