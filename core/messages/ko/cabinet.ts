import type {Translated} from '../Translator';
import type en from '../en/cabinet';

export default {
  screenshot: {
    saved: '스크린샷을 사진 보관함에 저장했어요',
    denied: '스크린샷을 저장하려면 설정에서 사진 접근을 허용해 주세요',
    failed: '스크린샷을 저장하지 못했어요. 저장 공간을 확인해 주세요.',
  },
  notErased: '로그인 정보를 지우지 못했어요. 앱을 다시 시작해 주세요.',
  wholeRange: '{{min, number}}~{{max, number}} 사이의 정수를 입력해 주세요.',
  decimalRange: '{{min}}~{{max}} 사이를 {{step}} 단위로 입력해 주세요.',
  lampNeedsScore: '{{lamp}}에는 {{score, number}}점이 필요해요.',
  lampNeedsPercent: '{{lamp}}에는 {{score, number}}% 이상이 필요해요.',
  queue: {
    turn: '내 차례예요!',
    over: '내 크레딧 시간이 끝났어요.',
    moved_other: '한 크레딧이 끝났어요. 앞에 {{count, number}}명 남았어요.',
  },
} satisfies Translated<typeof en>;
