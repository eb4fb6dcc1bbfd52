import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors, radii, spacing}) => ({
  section: {marginTop: spacing.sm},
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radii.pill,
  },
  illustration: {
    alignItems: 'center',
    marginBottom: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.background,
    borderRadius: radii.input,
  },
  illustrationRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  link: {
    width: 24,
    height: 2,
    backgroundColor: colors.hatch,
    borderRadius: radii.pill,
  },
  settingsSketch: {width: '100%', maxWidth: 280},
  keys: {flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.md},
  key: {
    width: 28,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.keypadBorder,
    borderRadius: radii.input,
  },
  enterKey: {
    width: 40,
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  results: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // With large text the two stack, so that neither breaks inside its value.
  result: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderRadius: radii.input,
  },
}));
