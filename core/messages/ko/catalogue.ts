import type {Translated} from '../Translator';
import type en from '../en/catalogue';

export default {
  colour: '#E4007F 형식으로 입력해 주세요.',
  https: 'https://로 시작하는 주소를 입력해 주세요.',
  time: '10:00 형식으로 입력해 주세요.',
  hours:
    'Mon-Fri 10:00-23:00; Sun closed 형식으로 쓰거나 요일별로 설정해 주세요.',
  timeZone: 'Asia/Seoul 형식으로 입력해 주세요.',
  weekdays: '요일은 0(일요일)~6으로만 지정해 주세요.',
  noPoint: '0, 0은 바다 위예요. 오락실의 실제 위치를 입력해 주세요.',
  bpmRange: '최고 BPM보다 작은 값을 입력해 주세요.',
  noCharts: '채보 하나 이상에 레벨을 입력해 주세요.',
  unknownGame: '더 이상 없는 게임이에요.',
  gameNameTaken: '‘{{name}}’ 게임이 이미 있어요.',
  gameInUse:
    '사용 중인 게임이라 삭제할 수 없어요(기체 {{machines, number}}건, 수록곡 {{songs, number}}곡).',
  nothingToRestore: '복원할 내용이 없어요. 이미 되돌렸거나 이후에 변경됐어요.',
} satisfies Translated<typeof en>;
