export const lightColors = {
  background: '#F5F5F7',
  card: '#FFFFFF',
  /** A quoted block inside a card. */
  inset: '#F5F5F7',
  fill: '#ECECF0',
  separator: '#E3E3E8',
  label: '#1C1C1E',
  labelSecondary: '#5B5B61',
  labelTertiary: '#68686E',
  primary: '#0B7A3B',
  primaryTint: '#E6F6EC',
  onPrimary: '#FFFFFF',
  error: '#B9341B',
  errorTint: '#FDECE7',
  warning: '#8A5300',
  warningTint: '#FFF3DB',
  info: '#0A5FC2',
  infoTint: '#E6F0FD',
  secondary: '#6B3FC9',
  secondaryTint: '#F0EAFD',
  neutral: '#5B5B61',
  neutralTint: '#ECECF0',
  chartBar: '#BFE5CC',
  selectedSegment: '#FFFFFF',
  switchThumb: '#FFFFFF',
  toast: '#1C1C1E',
  onToast: '#FFFFFF',
  toastAction: '#5BE584',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  card: '#161618',
  inset: '#26262A',
  fill: '#26262A',
  separator: '#2C2C2E',
  label: '#FFFFFF',
  labelSecondary: '#AEAEB4',
  labelTertiary: '#939399',
  primary: '#30D158',
  primaryTint: '#12291A',
  onPrimary: '#04210E',
  error: '#FF8A70',
  errorTint: '#371B15',
  warning: '#FFB340',
  warningTint: '#33250C',
  info: '#64AFFF',
  infoTint: '#10253D',
  secondary: '#BFA1FF',
  secondaryTint: '#261C3E',
  neutral: '#AEAEB4',
  neutralTint: '#26262A',
  chartBar: '#1E5230',
  selectedSegment: '#48484E',
  switchThumb: '#FFFFFF',
  toast: '#333338',
  onToast: '#FFFFFF',
  toastAction: '#5BE584',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** A colour that has a matching tint for its background. */
export type Tone = 'primary' | 'error' | 'warning' | 'info' | 'secondary' | 'neutral';

const ACCOUNT_TONES: Tone[] = ['info', 'secondary', 'warning', 'primary'];

export function getTint(tone: Tone): ColorName {
  return `${tone}Tint`;
}

export function getAccountTone(colorIndex: number): Tone {
  return ACCOUNT_TONES[colorIndex % ACCOUNT_TONES.length];
}
