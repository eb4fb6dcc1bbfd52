import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from 'theme/metrics';
import {fonts} from 'theme/typography';

export const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  content: {flex: 1},
  title: {fontFamily: fonts.semiBold},
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  chevron: {alignSelf: 'center'},
});
