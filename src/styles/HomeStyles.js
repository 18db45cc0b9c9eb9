import { RADII } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(({ colors }) => ({
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  streakDay: { backgroundColor: colors.headerControl },
  today: { backgroundColor: colors.accent },
  tile: { flexGrow: 1, flexBasis: '40%' },
}));
