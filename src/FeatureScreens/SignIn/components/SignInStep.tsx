import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useAboveKeyboard from '../../../Hooks/useAboveKeyboard';
import {SPACE} from '../../../styles/Theme';
import Entering from '../../../UIElements/Entering';
import Field from '../../../UIElements/Field';
import Label from '../../../UIElements/Label';
import PageScroll from '../../../UIElements/PageScroll';
import StepTrack from '../../../UIElements/StepTrack';

interface SignInStepProps {
  index: number;
  title: string;
  line: string;
  /** The one thing that the step asks for. */
  field: ComponentProps<typeof Field>;
  /** Its other ways on. */
  children: ReactNode;
}

const SignInStep = ({index, title, line, field, children}: SignInStepProps) => {
  const {t} = useTranslation();
  const {scroll, onFieldLayout, input} = useAboveKeyboard();
  return (
    <PageScroll {...scroll} contentContainerStyle={styles.body}>
      <StepTrack
        steps={[t('signIn.addressStep'), t('signIn.codeStep')]}
        current={index}
      />
      <Entering style={styles.heading}>
        <Label variant="pageTitle" role="heading">
          {title}
        </Label>
        <Label muted>{line}</Label>
      </Entering>
      <View onLayout={onFieldLayout}>
        <Field ref={input} autoFocus {...field} />
      </View>
      <View style={styles.others}>{children}</View>
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  body: {gap: SPACE.gutter},
  heading: {gap: 6},
  others: {gap: 10},
});

export default SignInStep;
