import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(
  ({colors, radii, spacing, typography}) => ({
    field: {gap: spacing.xs},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
    },
    readOnly: {backgroundColor: colors.surfaceMuted},
    // The inset shadow thickens the border without moving the text.
    focused: {
      borderColor: colors.accent,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    invalid: {
      borderColor: colors.errorText,
      boxShadow: `inset 0 0 0 1px ${colors.errorText}`,
    },
    icon: {marginLeft: spacing.md, marginRight: -spacing.xs},
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      includeFontPadding: false,
    },
    multiline: {
      minHeight: 96,
      maxHeight: 200,
      paddingTop: spacing.md,
      textAlignVertical: 'top',
    },
    error: {flexDirection: 'row', gap: spacing.xs},
    errorText: {flex: 1},
  }),
);
