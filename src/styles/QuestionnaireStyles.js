import { RADII, SPACING } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(({ colors }) => ({
  question: { minHeight: 176, justifyContent: 'center', padding: SPACING.xl },
  compactQuestion: { minHeight: 132, justifyContent: 'center' },
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  compactOption: { paddingVertical: SPACING.xs },
  selectedOption: { backgroundColor: colors.primary },
  value: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.linkSurface,
  },
  selectedValue: { backgroundColor: colors.accent },
}));
