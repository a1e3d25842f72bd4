/** A name without what copying and autocorrection change unnoticed. */
export const visibleName = (name: string): string =>
  name
    .normalize()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replaceAll('’', "'");

/** A venue's name or address, also without its width and spacing. */
export const anyWidth = (name: string): string =>
  visibleName(name).normalize('NFKC').replace(/\s+/g, ' ');

/** A game's or difficulty's name, also without its case. */
export const looseName = (name = ''): string => anyWidth(name).toLowerCase();
