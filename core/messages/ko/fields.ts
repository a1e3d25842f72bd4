import type {Translated} from '../Translator';
import type en from '../en/fields';

export default {
  required: '필수 항목이에요.',
  invalid: '올바르지 않은 값이에요.',
  number: '숫자를 입력해 주세요.',
  wholeNumber: '정수를 입력해 주세요.',
  date: '2026-08-07처럼 연-월-일로 입력해 주세요.',
  ambiguousDate: '월과 일의 순서를 알 수 없어요. 연-월-일로 입력해 주세요.',
  atLeast: '{{min}} 이상으로 입력해 주세요.',
  atMost: '{{max}} 이하로 입력해 주세요.',
  tooShort: '{{min}}자 이상 입력해 주세요.',
  tooLong: '{{max}}자 이내로 입력해 주세요.',
  tooMany: '최대 {{max}}개까지 추가할 수 있어요.',
  tooFew: '{{min}}개 이상 추가해 주세요.',
  oneOf: '다음 중에서 골라 주세요: {{values}}',
  badCharacter: '저장할 수 없는 문자가 있어요.',
} satisfies Translated<typeof en>;
