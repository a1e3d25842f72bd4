import {useTranslation} from 'react-i18next';
import Banner from '../../../UIElements/Banner';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import Sheet from '../../../UIElements/Sheet';

export interface Removal {
  name: string;
  /** What goes with the record or, when barred, why it cannot go. */
  consequence: string;
  barred?: boolean;
}

interface RemovalSheetProps extends Removal {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

const RemovalSheet = ({name, barred, ...rest}: RemovalSheetProps) => {
  const {t} = useTranslation();
  return barred ? (
    <Sheet title={name} onClose={rest.onClose}>
      <Banner tone="warning" text={rest.consequence} />
    </Sheet>
  ) : (
    <ConfirmSheet
      question={t('maintain.remove.question', {name})}
      confirmLabel={t('common.delete')}
      {...rest}
    />
  );
};

export default RemovalSheet;
