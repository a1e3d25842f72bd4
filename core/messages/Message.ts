import type en from './en';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof en>;

/** Something to tell a person. The app or the server words it in their language. */
export interface Message {
  key: MessageKey;
  values?: Record<string, string | number>;
}

export type Say = (message: Message) => string;

export const message = (
  key: MessageKey,
  values?: Message['values'],
): Message => ({key, values});
