import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportReply} from '../../../../core/reports/Report';
import useFormats from '../../../Hooks/useFormats';
import useTheme from '../../../Hooks/useTheme';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';

interface MessageViewProps {
  message: Pick<ReportReply, 'authorName' | 'body' | 'createdAt'>;
  /** Written by whoever is reading. */
  own: boolean;
  /** Written as a maintainer. */
  official?: boolean;
  /** A speech bubble on its author's side, in place of a row of a flush Card. */
  bubble?: boolean;
  children?: ReactNode;
}

/** The report's own text, or a reply to it. */
const MessageView = ({
  message,
  own,
  official,
  bubble,
  children,
}: MessageViewProps) => {
  const {t} = useTranslation();
  const {accent} = useTheme();
  const styles = useStyles();
  const {moment} = useFormats();
  return (
    <View
      style={
        bubble ? [styles.bubble, own ? styles.own : styles.theirs] : styles.row
      }>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Label variant="chip">
            {own
              ? t('reports.thread.you')
              : (message.authorName ?? t('reports.thread.deletedAuthor'))}
          </Label>
          {official && (
            <View style={styles.role}>
              <Icon name="shield-check" size={14} color={accent.text} />
              <Label variant="tag" color={accent.text}>
                {t('me.roles.maintainer')}
              </Label>
            </View>
          )}
          <Label variant="meta" muted>
            {moment(message.createdAt)}
          </Label>
        </View>
        <Label selectable>{message.body}</Label>
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  row: {gap: SPACE.between, padding: SPACE.card},
  bubble: {
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: theme.accent.fill,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: theme.card,
  },
  words: {gap: 4},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  role: {flexDirection: 'row', alignItems: 'center', gap: 3},
}));

export default MessageView;
