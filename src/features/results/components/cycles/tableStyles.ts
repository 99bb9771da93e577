import { createThemedStyles } from '../../../../shared/theme/ThemeContext';
import {
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../shared/theme/tokens';

export const ROW_HEIGHT = TOUCH_TARGET_SIZE;
export const CELL_PADDING = spacing.md;

export const useTableStyles = createThemedStyles(colors => ({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row' },
  fixedColumn: { borderRightWidth: 1, borderColor: colors.border },
  clipped: { flex: 1, overflow: 'hidden' },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  summaryRow: { backgroundColor: colors.field },
  fixedCells: {
    height: ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: CELL_PADDING,
  },
  opaque: { backgroundColor: colors.surface },
  cell: {
    position: 'absolute',
    top: 0,
    height: ROW_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: CELL_PADDING,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  outlier: {
    marginRight: -6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.warningSoft,
  },
  swipeAction: {
    width: 64,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerSoft,
  },
}));
