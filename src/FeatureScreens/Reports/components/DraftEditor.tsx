import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LONGEST_TEXT, textLength} from '../../../../core/reports/ReportSchema';
import {
  isBlank,
  linkOf,
  LONGEST_DRAFT,
  type Draft,
} from '../../../../features/reports/Draft';
import {draftCleared} from '../../../../features/reports/DraftsSlice';
import {useAppDispatch} from '../../../../redux/hooks';
import useAboveKeyboard from '../../../Hooks/useAboveKeyboard';
import {SPACE} from '../../../styles/Theme';
import Banner from '../../../UIElements/Banner';
import Button from '../../../UIElements/Button';
import ConfirmSheet from '../../../UIElements/ConfirmSheet';
import Field from '../../../UIElements/Field';
import Page from '../../../UIElements/Page';
import PageScroll from '../../../UIElements/PageScroll';
import PushedHeader from '../../../UIElements/PushedHeader';
import RoundButton from '../../../UIElements/RoundButton';
import useReportForm from '../useReportForm';
import CategoryField from './CategoryField';
import LinkField from './LinkField';
import PictureField from './PictureField';
import SendBar from './SendBar';

interface DraftEditorProps {
  start: Draft;
  onStartAnother: () => void;
  onSent: () => void;
}

const DraftEditor = ({start, onStartAnother, onSent}: DraftEditorProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {scroll, onFieldLayout, input: bodyBox} = useAboveKeyboard();
  const [discarding, setDiscarding] = useState(false);
  const [picking, setPicking] = useState(false);
  const form = useReportForm(start, onSent);
  const {values: draft, edit, isSubmitting, submitForm, validateForm} = form;
  const blank = isBlank(draft);

  const handleSend = useCallback(async (): Promise<void> => {
    submitForm();
    if ((await validateForm()).body) {
      bodyBox.current?.focus();
    }
  }, [bodyBox, submitForm, validateForm]);

  const handleDiscard = (): void => {
    dispatch(draftCleared(draft.sendKey));
    navigation.goBack();
  };

  // A keystroke draws only the text field again: all the rest is memoised.
  const header = useMemo(
    () => (
      <PushedHeader title={t('reports.report')}>
        {!blank && (
          <RoundButton
            look="danger"
            icon="trash-can-outline"
            label={t('reports.form.discard')}
            disabled={isSubmitting}
            onPress={() => setDiscarding(true)}
          />
        )}
      </PushedHeader>
    ),
    [blank, isSubmitting, t],
  );

  return (
    <Page>
      {header}
      <PageScroll
        {...scroll}
        contentContainerStyle={[styles.fields, isSubmitting && styles.locked]}>
        {!isBlank(start) && (
          <Banner tone="accent" icon="history" text={t('reports.form.resumed')}>
            <Button
              small
              look="soft"
              icon="plus"
              label={t('reports.form.startAnother')}
              onPress={onStartAnother}
              style={styles.another}
            />
          </Banner>
        )}
        <CategoryField chosen={draft.category} onEdit={edit} />
        <LinkField
          category={draft.category}
          link={linkOf(draft)}
          error={form.errorAt('targetId')}
          onEdit={edit}
        />
        <View onLayout={onFieldLayout}>
          <Field
            ref={bodyBox}
            multiline
            maxLength={LONGEST_DRAFT}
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
        </View>
        <PictureField
          images={draft.images}
          picking={picking}
          onPicking={setPicking}
          onEdit={edit}
        />
      </PageScroll>
      <SendBar
        failure={form.failure}
        sending={isSubmitting}
        progress={draft.images.length ? form.progress : undefined}
        disabled={picking}
        onSend={handleSend}
      />
      {discarding && (
        <ConfirmSheet
          question={t('reports.form.discardQuestion')}
          consequence={t('reports.form.discardLine')}
          confirmLabel={t('reports.form.confirmDiscard')}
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
  another: {margin: 4},
  body: {minHeight: 132, maxHeight: 220},
});

export default DraftEditor;
