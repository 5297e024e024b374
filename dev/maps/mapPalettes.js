export const MAP_PALETTES = {
  light: {
    land: '#ECEEF5',
    street: '#FFFFFF',
    arterial: '#FFFFFF',
    wideStreet: '#FFFFFF',
    casing: '#DDE1EC',
    building: '#E1E4EE',
    park: '#D8EBDA',
    water: '#CBE0F7',
    label: '#586177',
  },
  dark: {
    land: '#10141F',
    street: '#1D2333',
    arterial: '#2E374D',
    wideStreet: '#272F42',
    casing: '#10141F',
    building: '#1A2030',
    park: '#152923',
    water: '#0F2542',
    label: '#A3ACC2',
  },
};
