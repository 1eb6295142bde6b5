export interface Credit {
  name: string;
  description: string;
  license: string;
  url: string;
}

export const MAP_CREDITS: Credit[] = [
  {
    name: 'Natural Earth',
    description: 'Coastlines, lakes, rivers and borders',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GeoNames',
    description: 'A selection of town names and positions',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
];
