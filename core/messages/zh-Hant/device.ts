import type {Translated} from '../Translator';
import type en from '../en/device';

export default {
  offline: '沒有網路連線，請連線後再試。',
  timeout: '伺服器回應逾時，請再試一次。',
  storageFull: '無法儲存到這支手機，請清出一些儲存空間。',
} satisfies Translated<typeof en>;
