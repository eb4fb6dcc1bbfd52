import {createThemedStyles} from 'theme/createThemedStyles';
import {spacing} from 'theme/metrics';

const KEY_GAP = 5;
const KEYPAD_PADDING = 6;

const getKeypadHeight = keyHeight => 4 * keyHeight + 3 * KEY_GAP + spacing.xxs;

export const useStyles = createThemedStyles(
  ({colors, fonts, radii, sizes, typography}) => ({
    viewport: {flex: 1},
    contentTop: {position: 'absolute', top: 0},

    field: {
      flex: 1,
      minWidth: 0,
      justifyContent: 'space-between',
      paddingTop: spacing.xs,
      paddingBottom: spacing.xxs,
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    active: {
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    warning: {
      borderColor: colors.warningBorder,
      backgroundColor: colors.warningTint,
    },
    error: {borderColor: colors.errorText, backgroundColor: colors.errorTint},
    fieldHeader: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.xxs,
    },
    fieldLabel: {flexShrink: 1},
    fieldTag: {fontFamily: fonts.semiBold},
    input: {
      width: '100%',
      minHeight: typography.reading.lineHeight,
      padding: 0,
      color: colors.text,
      fontFamily: typography.reading.fontFamily,
      fontSize: typography.reading.fontSize,
      includeFontPadding: false,
    },
    sink: {
      position: 'absolute',
      bottom: spacing.md,
      width: 1,
      height: 1,
      padding: 0,
      opacity: 0,
    },

    dock: {backgroundColor: colors.keypadBackground},
    status: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
    errorStatus: {backgroundColor: colors.errorTint},
    statusText: {flex: 1, fontFamily: fonts.medium},

    keypad: {
      height: getKeypadHeight(sizes.touchTarget),
      flexDirection: 'row',
      gap: KEY_GAP,
      paddingHorizontal: KEYPAD_PADDING,
      paddingBottom: spacing.xxs,
    },
    tabletKeypad: {height: getKeypadHeight(sizes.mainAction)},
    digitBlock: {flex: 3.1, gap: KEY_GAP},
    keyRow: {flex: 1, flexDirection: 'row', gap: KEY_GAP},
    keyColumn: {flex: 1, gap: KEY_GAP},
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.transparent,
      borderRadius: radii.input,
    },
    digitKey: {backgroundColor: colors.keypadKey},
    actionKey: {borderColor: colors.keypadBorder},
    nextKey: {backgroundColor: colors.accentFill},
    pressedKey: {backgroundColor: colors.keypadKeyPressed},
    pressedNextKey: {opacity: 0.75},
    disabledKey: {opacity: 0.4},
    digit: {fontFamily: fonts.medium},
  }),
);
