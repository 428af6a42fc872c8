/** What the Word editor adds to a document's own colours. Its paper is white in both themes. */
export const ON_DOCUMENT = {
  inserted: '#B91C1C',
  gridline: '#EDF1F6',
  comment: '#FEF6DC',
  match: '#FDBA74',
  deletion: '#FEF2F2',
  // Android takes a colour of all zeros for no colour, and falls back to black.
  unseen: 'rgba(255,255,255,0)',
};
