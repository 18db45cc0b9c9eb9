import { FONTS } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(() => ({
  codeInput: {
    minHeight: 64,
    fontFamily: FONTS.extraBold,
    fontSize: 24,
    letterSpacing: 10,
    textAlign: 'center',
  },
}));
