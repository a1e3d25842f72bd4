import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../features/api/ApiError';
import useBusy from '../Hooks/useBusy';
import useSay from '../Hooks/useSay';
import Banner from './Banner';
import Button, {type ButtonLook} from './Button';
import Label from './Label';
import Sheet from './Sheet';

interface ConfirmSheetProps {
  question: string;
  /** What else goes with it. */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  look?: ButtonLook;
  /** The sheet is busy until this settles, and shows what it rejects with. */
  onConfirm: () => unknown;
  onClose: () => void;
}

const ConfirmSheet = ({
  question,
  consequence,
  confirmLabel,
  cancelLabel,
  look = 'danger',
  onConfirm,
  onClose,
}: ConfirmSheetProps) => {
  const {t} = useTranslation();
  const say = useSay();
  const [failure, setFailure] = useState('');
  const [busy, handleConfirm] = useBusy(async () => {
    try {
      await onConfirm();
    } catch (error) {
      setFailure(say(describeError(error)));
    }
  });

  return (
    <Sheet
      title={question}
      onClose={onClose}
      footer={
        <>
          {!!failure && <Banner tone="danger" text={failure} />}
          <Button
            look={look}
            label={confirmLabel}
            busy={busy}
            onPress={handleConfirm}
          />
          <Button
            look="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </>
      }>
      <Label muted>{consequence}</Label>
    </Sheet>
  );
};

export default ConfirmSheet;
