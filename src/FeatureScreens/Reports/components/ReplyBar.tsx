import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {User} from '../../../../core/accounts/User';
import type {Report} from '../../../../core/reports/Report';
import {replySchema} from '../../../../core/reports/ReportSchema';
import {isSettled} from '../../../../core/reports/ReportStatus';
import {validate} from '../../../../core/validation/Validate';
import {describeError} from '../../../../features/api/ApiError';
import {LONGEST_DRAFT} from '../../../../features/reports/Draft';
import {
  draftCleared,
  replyEdited,
  selectReplyDraft,
} from '../../../../features/reports/DraftsSlice';
import {useSendReplyMutation} from '../../../../features/reports/ReportsApi';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useLargeText from '../../../Hooks/useLargeText';
import useSay from '../../../Hooks/useSay';
import ActionBar from '../../../UIElements/ActionBar';
import Banner from '../../../UIElements/Banner';
import RoundButton from '../../../UIElements/RoundButton';
import TextBox from '../../../UIElements/TextBox';

interface ReplyBarProps {
  report: Report;
  user: User;
  onSending: () => void;
}

const ReplyBar = ({report, user, onSending}: ReplyBarProps) => {
  const {t} = useTranslation();
  const say = useSay();
  const large = useLargeText();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectReplyDraft(state, report.id));
  const [sendReply, {isLoading, error}] = useSendReplyMutation();
  const [focused, setFocused] = useState(false);

  // A reply that was begun before the report was settled stays to be copied.
  if (isSettled(report.status) && user.role !== 'maintainer' && !draft) {
    return null;
  }

  const checked = draft?.body.trim() ? validate(replySchema, draft) : null;
  const fault = checked?.ok
    ? error && describeError(error)
    : checked?.faults.body;

  const handleSend = async (): Promise<void> => {
    onSending();
    if (draft && (await sendReply(draft)).data) {
      dispatch(draftCleared(draft.sendKey));
    }
  };

  return (
    <ActionBar>
      {!!fault && <Banner tone="danger" text={say(fault)} />}
      <View style={styles.row}>
        <View style={styles.box}>
          <TextBox
            multiline
            maxLength={LONGEST_DRAFT}
            aria-label={t('reports.thread.reply')}
            placeholder={t('reports.thread.reply')}
            invalid={checked?.ok === false}
            readOnly={isLoading}
            value={draft?.body ?? ''}
            onChangeText={body =>
              dispatch(
                replyEdited({reportId: report.id, ownerId: user.id, body}),
              )
            }
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={focused || draft || large ? styles.writing : styles.resting}
          />
        </View>
        <RoundButton
          large
          look="solid"
          icon={isLoading ? 'dots-horizontal' : 'send'}
          label={t('reports.thread.sendReply')}
          disabled={!checked?.ok || isLoading}
          onPress={handleSend}
        />
      </View>
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 10},
  box: {flex: 1},
  resting: {minHeight: 46, maxHeight: 46, paddingBottom: 0},
  writing: {minHeight: 66, maxHeight: 130},
});

export default ReplyBar;
