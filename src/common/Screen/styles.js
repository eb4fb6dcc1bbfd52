import {createThemedStyles} from 'theme/createThemedStyles';

export const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
