import type {Translated} from '../Translator';
import type en from '../en/fields';

export default {
  required: '此项必填。',
  invalid: '该值无效。',
  number: '请输入数字。',
  wholeNumber: '请输入整数。',
  date: '请按年-月-日输入日期，例如 2026-08-07。',
  ambiguousDate: '无法判断月和日的顺序，请写成年-月-日。',
  atLeast: '不能小于 {{min}}。',
  atMost: '不能大于 {{max}}。',
  tooShort: '请至少输入 {{min}} 个字。',
  tooLong: '最多只能输入 {{max}} 个字。',
  tooMany: '最多只能添加 {{max}} 项。',
  tooFew: '请至少添加 {{min}} 项。',
  oneOf: '请选择其中一项：{{values}}。',
  badCharacter: '含有无法保存的字符。',
} satisfies Translated<typeof en>;
