import { SPACING } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(() => ({
  hero: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  form: { gap: SPACING.md, padding: SPACING.sm },
  links: { justifyContent: 'center', columnGap: SPACING.lg, rowGap: 0 },
}));
