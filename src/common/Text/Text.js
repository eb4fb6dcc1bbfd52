import {memo} from 'react';
import {Text} from 'react-native';
import {typography} from 'theme/typography';
import {useStyles} from './styles';

/** Each preset takes the props of `Text`, and `color`: a key of `theme.colors`. */
function createPreset(variant, defaultColor, defaultProps) {
  return memo(function PresetText({color = defaultColor, style, ...textProps}) {
    const styles = useStyles();
    return (
      <Text
        {...defaultProps}
        {...textProps}
        style={[styles.base, variant, styles[color], style]}
      />
    );
  });
}

// Large presets scale less, as the system's own title styles do.
const LARGE_TEXT = {maxFontSizeMultiplier: 1.5};
const LARGE_HEADING = {...LARGE_TEXT, role: 'heading'};

export const Title = createPreset(typography.title, 'text', LARGE_HEADING);
export const Subtitle = createPreset(
  typography.subtitle,
  'text',
  LARGE_HEADING,
);
// The title of a sheet or a dialog, which must leave room for its content.
export const OverlayTitle = createPreset(typography.subtitle, 'text', {
  ...LARGE_HEADING,
  maxFontSizeMultiplier: 1.15,
});
export const SizeText = createPreset(typography.size, 'text', LARGE_TEXT);
export const ReadingText = createPreset(typography.reading, 'text', LARGE_TEXT);
export const Heading = createPreset(typography.heading, 'text');
export const Body = createPreset(typography.body, 'text');
export const BodyStrong = createPreset(typography.bodyStrong, 'text');
export const ControlText = createPreset(typography.control, 'text');
export const Label = createPreset(typography.label, 'textMuted');
export const Caption = createPreset(typography.caption, 'textMuted');
export const Footnote = createPreset(typography.footnote, 'textMuted');
