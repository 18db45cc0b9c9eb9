import { RADII, SPACING } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(({ colors }) => ({
  month: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  dayTarget: { minWidth: 0, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  eventDay: { backgroundColor: colors.warningSurface },
  today: { backgroundColor: colors.primary },
  selectedDay: { borderWidth: 2, borderColor: colors.link },
  deadline: { marginLeft: -SPACING.sm },
  deadlineText: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  doneTitle: { textDecorationLine: 'line-through', color: colors.muted },
}));
