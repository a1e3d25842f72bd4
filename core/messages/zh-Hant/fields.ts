import type {Translated} from '../Translator';
import type en from '../en/fields';

export default {
  required: '此欄必填。',
  invalid: '這個值無效。',
  number: '請輸入數字。',
  wholeNumber: '請輸入整數。',
  date: '請以年-月-日輸入日期，例如 2026-08-07。',
  ambiguousDate: '無法判斷月和日的順序，請寫成年-月-日。',
  atLeast: '不能小於 {{min}}。',
  atMost: '不能大於 {{max}}。',
  tooShort: '請至少輸入 {{min}} 個字。',
  tooLong: '最多只能輸入 {{max}} 個字。',
  tooMany: '最多只能新增 {{max}} 項。',
  tooFew: '請至少新增 {{min}} 項。',
  oneOf: '請選擇其中一項：{{values}}。',
  badCharacter: '含有無法儲存的字元。',
} satisfies Translated<typeof en>;
