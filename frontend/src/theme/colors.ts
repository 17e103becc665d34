/** Colours that are the same in every theme. */
export const fixedColors = {
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  destructive: '#DC2626',
  cyan: '#22D3EE',
  logoGold: '#FBBF24',
  scrim: 'rgba(15, 13, 26, 0.55)',
  imageBackdrop: '#1B1830',
  imageControl: 'rgba(62, 58, 84, 0.9)',
  qrForeground: '#1E1145',
  qrBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  backgroundClear: '#F8FAFC00',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  controlTrack: '#ECEEF6',
  border: '#E5E7EB',
  borderFloating: '#E5E7EB',
  borderStrong: '#8B93A3',
  text: '#111827',
  textMuted: '#4B5563',
  placeholder: '#6B7280',
  brand: '#6D28D9',
  brandTint: '#F5F3FF',
  brandSoft: '#EDE9FE',
  brandOutline: '#C4B5FD',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  gold: '#F59E0B',
  progress: '#8B5CF6',
  progressPending: '#C4B5FD',
  progressTrack: '#E5E7EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A text colour that has a matching background named `${tone}Tint`. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0F0D1A',
  backgroundClear: '#0F0D1A00',
  surface: '#1B1830',
  surfaceRaised: '#3A3459',
  controlTrack: '#252140',
  border: '#2E2A47',
  borderFloating: '#48426B',
  borderStrong: '#716B94',
  text: '#F5F3FF',
  textMuted: '#B4AFCB',
  placeholder: '#8F89AD',
  brand: '#C4B5FD',
  brandTint: '#2A2150',
  brandSoft: '#2A2150',
  brandOutline: '#5B4B9E',
  success: '#86EFAC',
  successTint: '#12351F',
  warning: '#FCD34D',
  warningTint: '#3D2C0A',
  danger: '#FCA5A5',
  dangerTint: '#451717',
  info: '#93C5FD',
  infoTint: '#172C52',
  neutral: '#CBD5E1',
  neutralTint: '#272A3A',
  gold: '#FBBF24',
  progress: '#8B5CF6',
  progressPending: '#5B4B9E',
  progressTrack: '#2E2A47',
};

/** Colours for content on the hero gradient, in both colour schemes. */
export const heroColors: Colors = {
  ...lightColors,
  surface: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.24)',
  text: '#FFFFFF',
  textMuted: '#EDE9FE',
  brand: '#FFFFFF',
  brandTint: 'rgba(255, 255, 255, 0.12)',
  neutral: '#FFFFFF',
  neutralTint: 'rgba(15, 13, 26, 0.35)',
  gold: '#FBBF24',
  progress: '#FFFFFF',
  progressPending: 'rgba(255, 255, 255, 0.5)',
  progressTrack: 'rgba(255, 255, 255, 0.24)',
};

export interface AvatarColors {
  ring: string;
  background: string;
  text: string;
}

export const lightAvatarColors = [
  { ring: '#7C3AED', background: '#EDE9FE', text: '#5B21B6' },
  { ring: '#22D3EE', background: '#CFFAFE', text: '#155E75' },
  { ring: '#F59E0B', background: '#FEF3C7', text: '#92400E' },
  { ring: '#EC4899', background: '#FCE7F3', text: '#9D174D' },
  { ring: '#10B981', background: '#D1FAE5', text: '#065F46' },
  { ring: '#3B82F6', background: '#DBEAFE', text: '#1E40AF' },
  { ring: '#F97316', background: '#FFEDD5', text: '#9A3412' },
] as const;

export const darkAvatarColors = [
  { ring: '#8B5CF6', background: '#2A2150', text: '#DDD6FE' },
  { ring: '#22D3EE', background: '#10333D', text: '#A5F3FC' },
  { ring: '#F59E0B', background: '#3D2C0A', text: '#FDE68A' },
  { ring: '#EC4899', background: '#45162F', text: '#FBCFE8' },
  { ring: '#10B981', background: '#0F3528', text: '#A7F3D0' },
  { ring: '#3B82F6', background: '#172C52', text: '#BFDBFE' },
  { ring: '#F97316', background: '#43220F', text: '#FED7AA' },
] as const;

export const gradients = {
  hero: ['#3F1F8C', '#5B2BC8', '#7C3AED'],
  button: ['#7C3AED', '#4F46E5'],
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  control: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 24px rgba(15, 13, 26, 0.16)',
  primary: '0 6px 14px rgba(124, 58, 237, 0.28)',
  hero: '0 10px 22px rgba(63, 31, 140, 0.24)',
} as const;
