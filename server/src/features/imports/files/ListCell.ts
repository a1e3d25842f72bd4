/** `a|b` or `a｜b`, where a bar inside an item is written `\|`. */
export const readList = (text: string): string[] =>
  text
    .split(/(?<!\\)[|｜]/)
    .map(item => item.replace(/\\([|｜])/g, '$1').trim())
    .filter(Boolean);

export const writeList = (items: readonly string[]): string =>
  items
    .map(item => item.replace(/[|｜]/g, '\\$&').replace(/\\$/, '\\ '))
    .join('|');
