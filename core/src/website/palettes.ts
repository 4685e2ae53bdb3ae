export const PALETTE_NAMES = ['juniper', 'rosewater', 'terracotta', 'harbor', 'midnight'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

type ColorRole =
  'hero' | 'onHero' | 'background' | 'surface' | 'line' | 'text' | 'softText' | 'accent' | 'onAccent' | 'error';

export const PALETTES: Record<PaletteName, Record<ColorRole, string>> = {
  juniper: {
    hero: '#17463B',
    onHero: '#F6F0E4',
    background: '#FAF7F2',
    surface: '#EFEAE0',
    line: '#DDD5C8',
    text: '#1D2622',
    softText: '#5A625C',
    accent: '#1F5C4D',
    onAccent: '#FFFFFF',
    error: '#A3301A',
  },
  rosewater: {
    hero: '#F3D5D0',
    onHero: '#5A1A2E',
    background: '#FFFAF8',
    surface: '#FAEBE7',
    line: '#EBD6D1',
    text: '#351C23',
    softText: '#74565E',
    accent: '#842744',
    onAccent: '#FFFFFF',
    error: '#A3301A',
  },
  terracotta: {
    hero: '#9C4224',
    onHero: '#FFF3E2',
    background: '#FDF7EE',
    surface: '#F5E8D5',
    line: '#E6D5BD',
    text: '#33211A',
    softText: '#6E584B',
    accent: '#9C4224',
    onAccent: '#FFFFFF',
    error: '#A31A2E',
  },
  harbor: {
    hero: '#D6E4EE',
    onHero: '#13294B',
    background: '#FFFFFF',
    surface: '#EEF3F7',
    line: '#D8E0E8',
    text: '#15202F',
    softText: '#526070',
    accent: '#1C3F73',
    onAccent: '#FFFFFF',
    error: '#A3301A',
  },
  midnight: {
    hero: '#0B0B0C',
    onHero: '#E6C98F',
    background: '#161617',
    surface: '#222224',
    line: '#38373A',
    text: '#F2EEE6',
    softText: '#B0AAA0',
    accent: '#DDBB77',
    onAccent: '#1A1408',
    error: '#FFA793',
  },
};
