import type {Translated} from '../Translator';
import type en from '../en/fields';

export default {
  required: '入力してください。',
  invalid: 'この値は使えません。',
  number: '数値を入力してください。',
  wholeNumber: '整数を入力してください。',
  date: '2026-08-07 のように年-月-日で入力してください。',
  ambiguousDate: '月と日の順序を判別できません。年-月-日で入力してください。',
  atLeast: '{{min}}以上で入力してください。',
  atMost: '{{max}}以下で入力してください。',
  tooShort: '{{min}}文字以上で入力してください。',
  tooLong: '{{max}}文字以内で入力してください。',
  tooMany: '追加できるのは{{max}}件までです。',
  tooFew: '{{min}}件以上追加してください。',
  oneOf: '次のいずれかを指定してください：{{values}}',
  badCharacter: '保存できない文字が含まれています。',
} satisfies Translated<typeof en>;
