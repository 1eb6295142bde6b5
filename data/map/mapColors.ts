export interface MapColors {
  land: string;
  water: string;
  coast: string;
  border: string;
  label: string;
  pin: string;
  pinCenter: string;
}

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: {
    land: '#E7EBDC',
    water: '#C5DBE2',
    coast: '#B0CAD3',
    border: '#9AA291',
    label: '#434A46',
    pin: '#14604F',
    pinCenter: '#FFFFFF',
  },
  dark: {
    land: '#2C352E',
    water: '#14232A',
    coast: '#38545F',
    border: '#667068',
    label: '#C3CAC5',
    pin: '#7FD1B7',
    pinCenter: '#06281F',
  },
};
