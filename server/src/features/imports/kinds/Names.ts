/** A name without what copying and autocorrection change unnoticed. */
export const visibleName = (name: string): string =>
  name
    .normalize()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replaceAll('’', "'");

/** A game's or difficulty's name, also without its case, width and spacing. */
export const looseName = (name = ''): string =>
  visibleName(name).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
