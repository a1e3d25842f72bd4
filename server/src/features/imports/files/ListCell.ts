/** `a|b`, where a bar inside an item is written `\|`. */
export const readList = (text: string): string[] =>
  text
    .split(/(?<!\\)\|/)
    .map(item => item.replaceAll('\\|', '|').trim())
    .filter(Boolean);

export const writeList = (items: readonly string[]): string =>
  items
    .map(item => item.replaceAll('|', '\\|').replace(/\\$/, '\\ '))
    .join('|');
