import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from 'theme/metrics';
import {fonts} from 'theme/typography';

const ICON_COLUMN_WIDTH = 28;

export const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  // A short action sits beside the message, and a long one wraps below it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  texts: {flex: 1},
  title: {fontFamily: fonts.semiBold},
  action: {
    flexShrink: 1,
    marginLeft: ICON_COLUMN_WIDTH,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
