/** A name without what the eye cannot see: kinds of space and of accent coding. */
export const visibleName = (name: string): string =>
  name
    .normalize()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u00ad\u200b\ufeff]/g, '');

/** A game's or difficulty's name, also without its case, width and spacing. */
export const looseName = (name = ''): string =>
  visibleName(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'");
