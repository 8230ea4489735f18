// Geometry of the brand mark, a seat seen from the front.

export const BRAND_MARK_VIEW_BOX = '0 0 48 48';

/** One filled path: headrest, backrest, cushion with armrests, and two legs. */
export const BRAND_MARK_PATH = [
  'M19.5 4.5h9a3.5 3.5 0 0 1 0 7h-9a3.5 3.5 0 0 1 0-7Z',
  'M19 13.5h10a5 5 0 0 1 5 5v8a2 2 0 0 1-2 2H16a2 2 0 0 1-2-2v-8a5 5 0 0 1 5-5Z',
  'M9 21.5a3 3 0 0 1 3 3v2a4 4 0 0 0 4 4h16a4 4 0 0 0 4-4v-2a3 3 0 0 1 6 0v5a8 8 0 0 1-8 8H14a8 8 0 0 1-8-8v-5a3 3 0 0 1 3-3Z',
  'M14 39.5h5v1.5a2.5 2.5 0 0 1-5 0Z',
  'M29 39.5h5v1.5a2.5 2.5 0 0 1-5 0Z',
].join('');
