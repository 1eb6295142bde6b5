/** Text and files that scenes of the phone and of the web app enter. */
export const LONG_NAME =
  'Grandmother’s hand-painted porcelain tea service for twelve, with the matching sugar bowl and cream jug';

export const LONG_TEXT =
  'Bought at the spring market and restored over two winters. Wash by hand in lukewarm water, dry at once, and store with felt between the plates.';

export const AMBIGUOUS_CSV = {
  name: 'things.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Item;Room;Price;Purchased\nDrill;Garage;1.084,50;03/04/2024\nSaw;Garage;cheap;',
  ),
};

export const PDF_FILE = {
  name: 'Owner’s manual and warranty card.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'),
};
