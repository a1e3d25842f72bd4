import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  plainCode,
  signInSchema,
} from '../../../../core/accounts/AccountSchema';
import {signIn} from '../../../../features/session/SessionThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import useSchemaForm from '../../../Hooks/useSchemaForm';
import useToast from '../../../Hooks/useToast';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import ResendButton from './ResendButton';
import SignInStep from './SignInStep';

interface CodeViewProps {
  email: string;
  onChangeAddress: () => void;
}

const CodeView = ({email, onChangeAddress}: CodeViewProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {bind, failure, isSubmitting, submitForm, resetForm} = useSchemaForm({
    schema: signInSchema,
    initialValues: {email, code: ''},
    onSubmit: async proof => {
      await dispatch(signIn(proof));
      toast.show('success', t('signIn.done'));
    },
  });
  const {value, error} = bind('code');
  const digits = plainCode(value);

  useEffect(() => {
    if (digits.length === CODE_LENGTH) {
      submitForm();
    }
  }, [digits, submitForm]);

  // What the server said of the last code does not hold for the next.
  const handleCode = (code: string): void => resetForm({values: {email, code}});

  return (
    <>
      <SignInStep
        index={1}
        title={t('signIn.codeTitle')}
        line={t('signIn.codeLine', {length: CODE_LENGTH, email})}
        field={{
          label: t('signIn.code'),
          hint: t('signIn.codeHint', {minutes: CODE_MINUTES}),
          placeholder: '·'.repeat(CODE_LENGTH),
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
          value,
          error,
          onChangeText: isSubmitting ? undefined : handleCode,
          style: styles.code,
        }}>
        <ResendButton email={email} onSent={() => handleCode('')} />
        <Button
          small
          look="plain"
          label={t('signIn.otherAddress')}
          onPress={onChangeAddress}
        />
      </SignInStep>
      <ActionBar>
        {!!failure && !error && <Banner tone="danger" text={failure} />}
        <Button
          label={t('signIn.title')}
          busy={isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: 26,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});

export default CodeView;
