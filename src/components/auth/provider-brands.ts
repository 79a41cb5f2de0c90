import appleIcon from '@iconify-icons/logos/apple';
import googleIcon from '@iconify-icons/logos/google-icon';

export const IDENTITY_PROVIDERS = ['kakao', 'google', 'apple'] as const;

export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

interface ButtonColors {
  background: string;
  foreground: string;
  border: string;
}

interface ProviderBrand {
  mark: { body: string; width?: number; height?: number };
  light: ButtonColors;
  dark: ButtonColors;
}

const KAKAO_COLORS = { background: '#FEE500', foreground: '#191600', border: '#FEE500' };

/** Each provider's brand guidelines prescribe these colours, so they are not theme tokens. */
export const PROVIDER_BRANDS: Record<IdentityProvider, ProviderBrand> = {
  kakao: {
    mark: {
      body: '<path d="M10 1C4.5 1 0 4.5 0 8.7c0 2.7 1.8 5.1 4.5 6.4l-1 3.6q0 .6.6.3l4.3-2.8 1.6.1c5.5 0 10-3.4 10-7.6S15.5 1 10 1z"/>',
      width: 20,
      height: 20,
    },
    light: KAKAO_COLORS,
    dark: KAKAO_COLORS,
  },
  google: {
    mark: googleIcon,
    light: { background: '#FFFFFF', foreground: '#1F1F1F', border: '#DADCE0' },
    dark: { background: '#131314', foreground: '#E3E3E3', border: '#8E918F' },
  },
  apple: {
    mark: appleIcon,
    light: { background: '#000000', foreground: '#FFFFFF', border: '#000000' },
    dark: { background: '#FFFFFF', foreground: '#000000', border: '#FFFFFF' },
  },
};
