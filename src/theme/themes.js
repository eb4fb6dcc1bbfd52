import {darkColors, lightColors} from './colors';
import {radii, sizes, spacing} from './metrics';
import {fonts, typography} from './typography';

const sharedTokens = {spacing, radii, sizes, fonts, typography};

export const lightTheme = {...sharedTokens, isDark: false, colors: lightColors};
export const darkTheme = {...sharedTokens, isDark: true, colors: darkColors};
