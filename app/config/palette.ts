export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const lightPalette = {
  background: '#FFFFFF',
  card: '#F6F4F5',
  border: '#E4DFE1',
  text: '#21191D',
  secondaryText: '#6B6166',
  primary: '#A81F57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE6EE',
  summary: '#A81F57',
  onSummary: '#FFFFFF',
  success: '#0B7148',
  successContainer: '#DDF4E8',
  warning: '#8F5300',
  warningContainer: '#FDEFD3',
  error: '#B92D17',
  errorContainer: '#FDE6E1',
  info: '#1D57C2',
  infoContainer: '#E2ECFD',
  neutral: '#62585D',
  neutralContainer: '#E4DFE1',
  scrim: '#000000',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#100D0F',
  card: '#1E191C',
  border: '#342C30',
  text: '#F1ECEE',
  secondaryText: '#A99FA4',
  primary: '#FF8AB5',
  onPrimary: '#3D0019',
  primaryContainer: '#421528',
  summary: '#7D1640',
  onSummary: '#FFFFFF',
  success: '#63D6A0',
  successContainer: '#113224',
  warning: '#F4BC5E',
  warningContainer: '#3A2A0C',
  error: '#FF9582',
  errorContainer: '#431A13',
  info: '#92B8FF',
  infoContainer: '#15274A',
  neutral: '#B5ABB0',
  neutralContainer: '#342C30',
  scrim: '#000000',
};
