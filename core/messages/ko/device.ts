import type {Translated} from '../Translator';
import type en from '../en/device';

export default {
  offline: '인터넷 연결이 없어요. 연결한 뒤 다시 시도해 주세요.',
  timeout: '서버 응답이 너무 늦어요. 다시 시도해 주세요.',
  storageFull: '이 휴대폰에 저장하지 못했어요. 저장 공간을 확보해 주세요.',
} satisfies Translated<typeof en>;
