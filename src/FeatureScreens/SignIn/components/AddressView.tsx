import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import {addressSchema} from '../../../../core/accounts/AccountSchema';
import {useRequestCodeMutation} from '../../../../features/session/AccountApi';
import {selectLapsed} from '../../../../features/session/LastUserSlice';
import {useAppSelector} from '../../../../redux/hooks';
import useSchemaForm from '../../../Hooks/useSchemaForm';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import SignInStep from './SignInStep';

interface AddressViewProps {
  email: string;
  onSent: (email: string) => void;
}

const AddressView = ({email, onSent}: AddressViewProps) => {
  const {t} = useTranslation();
  const lapsed = useAppSelector(selectLapsed);
  const [requestCode, {originalArgs: asked}] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: addressSchema,
    initialValues: {email},
    onSubmit: async address => {
      await requestCode(address).unwrap();
      onSent(address.email);
    },
  });

  return (
    <>
      <SignInStep
        index={0}
        title={t('signIn.addressTitle')}
        line={t(lapsed ? 'signIn.lapsed' : 'signIn.addressLine')}
        field={{
          label: t('signIn.address'),
          placeholder: t('signIn.addressExample'),
          icon: 'email-outline',
          // Android tells a new page nothing of a keyboard that stays up from the
          // last one, so it would cover the button.
          autoFocus: Platform.OS !== 'android' || !Keyboard.isVisible(),
          inputMode: 'email',
          autoComplete: 'email',
          autoCapitalize: 'none',
          autoCorrect: false,
          enterKeyHint: 'send',
          onSubmitEditing: form.isSubmitting ? undefined : form.submitForm,
          ...form.bind('email'),
        }}>
        {!!form.failure && asked && (
          <Button
            small
            look="plain"
            label={t('signIn.haveCode')}
            onPress={() => onSent(asked.email)}
          />
        )}
      </SignInStep>
      <ActionBar>
        {!!form.failure && <Banner tone="danger" text={form.failure} />}
        <Button
          label={t('signIn.sendCode')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ActionBar>
    </>
  );
};

export default AddressView;
