import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles/Theme';
import Entering from '../../../UIElements/Entering';
import Label from '../../../UIElements/Label';
import PageScroll from '../../../UIElements/PageScroll';
import StepTrack from '../../../UIElements/StepTrack';

interface SignInStepProps {
  index: number;
  title: string;
  line: string;
  children: ReactNode;
}

const SignInStep = ({index, title, line, children}: SignInStepProps) => {
  const {t} = useTranslation();
  return (
    <PageScroll>
      <StepTrack
        steps={[t('signIn.addressStep'), t('signIn.codeStep')]}
        current={index}
      />
      <Entering style={styles.body}>
        <View style={styles.heading}>
          <Label variant="pageTitle" role="heading">
            {title}
          </Label>
          <Label muted>{line}</Label>
        </View>
        {children}
      </Entering>
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  body: {gap: SPACE.gutter},
  heading: {gap: 6},
});

export default SignInStep;
