import {createThemedStyles} from './createThemedStyles';

// A tone is the colour pair `<tone>Text` on `<tone>Tint`.
const TONES = ['accent', 'success', 'warning', 'error', 'info', 'neutral'];

export const STATUS_TONES = {
  draft: 'info',
  active: 'success',
  closed: 'neutral',
};

/** Returns each tone's background style. */
export const useTintStyles = createThemedStyles(({colors}) =>
  Object.fromEntries(
    TONES.map(tone => [tone, {backgroundColor: colors[`${tone}Tint`]}]),
  ),
);
