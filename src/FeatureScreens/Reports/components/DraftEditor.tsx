import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {REPORT_CATEGORIES} from '../../../../core/reports/Report';
import {LONGEST_TEXT, textLength} from '../../../../core/reports/ReportSchema';
import {isBlank, linkOf, type Draft} from '../../../../features/reports/Draft';
import {draftCleared} from '../../../../features/reports/DraftsSlice';
import {selectSignedIn} from '../../../../features/session/SessionSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {SPACE} from '../../../styles/Theme';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import ChoiceGrid from '../../../UIElements/ChoiceGrid';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import Field from '../../../UIElements/Field';
import FieldFrame from '../../../UIElements/FieldFrame';
import Label from '../../../UIElements/Label';
import Page from '../../../UIElements/Page';
import PageScroll from '../../../UIElements/PageScroll';
import PushedHeader from '../../../UIElements/PushedHeader';
import RoundButton from '../../../UIElements/RoundButton';
import {CATEGORY_ICONS} from '../ReportLooks';
import useReportForm from '../useReportForm';
import LinkField from './LinkField';
import PictureField from './PictureField';

interface DraftEditorProps {
  start: Draft;
  onStartAnother: () => void;
  onSent: () => void;
}

const DraftEditor = ({start, onStartAnother, onSent}: DraftEditorProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  const bodyBox = useRef<TextInput>(null);
  const [discarding, setDiscarding] = useState(false);
  const form = useReportForm(start, onSent);
  const {values: draft, edit, failure, isSubmitting} = form;

  const handleSend = async (): Promise<void> => {
    form.submitForm();
    if ((await form.validateForm()).body) {
      bodyBox.current?.focus();
    }
  };

  const handleDiscard = (): void => {
    dispatch(draftCleared(draft.sendKey));
    navigation.goBack();
  };

  return (
    <Page>
      <PushedHeader title={t('reports.report')}>
        {!isBlank(draft) && (
          <RoundButton
            icon="trash-can-outline"
            label={t('reports.form.discard')}
            disabled={isSubmitting}
            onPress={() => setDiscarding(true)}
          />
        )}
      </PushedHeader>
      <PageScroll>
        <View style={[styles.fields, isSubmitting && styles.locked]}>
          {!isBlank(start) && (
            <Banner
              tone="accent"
              icon="history"
              text={t('reports.form.resumed')}>
              <RoundButton
                look="bare"
                icon="file-plus-outline"
                label={t('reports.form.startAnother')}
                onPress={onStartAnother}
              />
            </Banner>
          )}
          <FieldFrame label={t('reports.form.category')}>
            <ChoiceGrid
              label={t('reports.form.category')}
              columns={REPORT_CATEGORIES.length}
              choices={REPORT_CATEGORIES.map(value => ({
                value,
                icon: CATEGORY_ICONS[value],
                label: t(`reports.categories.${value}`),
              }))}
              chosen={draft.category}
              onChoose={category => edit(() => ({category}))}
            />
          </FieldFrame>
          <LinkField
            category={draft.category}
            link={linkOf(draft)}
            error={form.errorAt('targetId')}
            onChange={links => edit(() => ({links}))}
          />
          <Field
            ref={bodyBox}
            multiline
            label={t('reports.form.body')}
            placeholder={t(`reports.form.bodyExamples.${draft.category}`)}
            aside={t('reports.form.counter', {
              used: textLength(draft.body),
              max: LONGEST_TEXT,
            })}
            readOnly={isSubmitting}
            {...form.bind('body')}
            onChangeText={body => edit(() => ({body}))}
            style={styles.body}
          />
          <PictureField
            images={draft.images}
            onChange={change => edit(({images}) => ({images: change(images)}))}
          />
        </View>
      </PageScroll>
      <ActionBar>
        {!!failure && <Banner tone="danger" text={failure} />}
        {!!failure && (
          <Label variant="meta" muted centered>
            {t('reports.form.saved')}
          </Label>
        )}
        {signedIn ? (
          <Button
            icon="send"
            label={
              isSubmitting && draft.images.length
                ? t('reports.form.sending', {
                    percent: Math.round(form.progress * 100),
                  })
                : t('reports.form.send')
            }
            busy={isSubmitting}
            onPress={handleSend}
          />
        ) : (
          <Button
            icon="login"
            label={t('reports.form.signInToSend')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </ActionBar>
      {discarding && (
        <ConfirmSheet
          question={t('reports.form.discardQuestion')}
          consequence={t('reports.form.discardLine')}
          confirmLabel={t('reports.form.discard')}
          onConfirm={handleDiscard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACE.gutter},
  locked: {opacity: 0.6, pointerEvents: 'none'},
  body: {minHeight: 132, maxHeight: 220},
});

export default DraftEditor;
