import {memo} from 'react';
import {Text} from 'react-native';
import {useColorStyles, variantStyles} from './styles';

/** Each preset takes the props of `Text`, and `color`: a key of `theme.colors`. */
function createPreset(variant, defaultColor, defaultProps) {
  return memo(function PresetText({color = defaultColor, style, ...textProps}) {
    const colorStyles = useColorStyles();
    return (
      <Text
        {...defaultProps}
        {...textProps}
        style={[variantStyles[variant], colorStyles[color], style]}
      />
    );
  });
}

// Large presets scale less, as the system's own title styles do.
const LARGE_TEXT = {maxFontSizeMultiplier: 1.5};
const LARGE_HEADING = {...LARGE_TEXT, role: 'heading'};

export const Title = createPreset('title', 'text', LARGE_HEADING);
export const Subtitle = createPreset('subtitle', 'text', LARGE_HEADING);
// The title of a sheet or a dialog, which must leave room for its content.
export const OverlayTitle = createPreset('subtitle', 'text', {
  ...LARGE_HEADING,
  maxFontSizeMultiplier: 1.15,
});
export const SizeText = createPreset('size', 'text', LARGE_TEXT);
export const ReadingText = createPreset('reading', 'text', LARGE_TEXT);
export const Heading = createPreset('heading', 'text');
export const Body = createPreset('body', 'text');
export const BodyStrong = createPreset('bodyStrong', 'text');
export const ControlText = createPreset('control', 'text');
export const Label = createPreset('label', 'textMuted');
export const Caption = createPreset('caption', 'textMuted');
export const Footnote = createPreset('footnote', 'textMuted');
