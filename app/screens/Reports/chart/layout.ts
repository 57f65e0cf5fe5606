import { sizes } from '@/config';

export const TOOLTIP_HEIGHT = 36;
export const PLOT_HEIGHT = 132;
export const X_AXIS_HEIGHT = 28;
export const Y_AXIS_WIDTH = 44;
export const CHART_HEIGHT = TOOLTIP_HEIGHT + PLOT_HEIGHT + X_AXIS_HEIGHT + sizes.touchTarget + 1;
