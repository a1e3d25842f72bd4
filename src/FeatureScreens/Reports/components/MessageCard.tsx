import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportReply} from '../../../../core/reports/Report';
import useFormats from '../../../Hooks/useFormats';
import {themedStyles} from '../../../styles/ThemedStyles';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import Tag from '../../../UIElements/Tag';

interface MessageCardProps {
  message: Pick<ReportReply, 'authorName' | 'body' | 'createdAt'>;
  /** Written by whoever is reading. */
  own: boolean;
  /** Written as a maintainer. */
  official?: boolean;
  children?: ReactNode;
}

/** The report's own text, or a reply to it. */
const MessageCard = ({message, own, official, children}: MessageCardProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {moment} = useFormats();
  return (
    <Card style={official && styles.official}>
      <View style={styles.heading}>
        <View style={styles.author}>
          <Label variant="chip">
            {own
              ? t('reports.thread.you')
              : (message.authorName ?? t('reports.thread.deletedAuthor'))}
          </Label>
          <Label variant="meta" muted>
            {moment(message.createdAt)}
          </Label>
        </View>
        {official && (
          <Tag
            tone="accent"
            icon="shield-check-outline"
            label={t('me.roles.maintainer')}
          />
        )}
      </View>
      <Label selectable>{message.body}</Label>
      {children}
    </Card>
  );
};

const useStyles = themedStyles(theme => ({
  official: {borderColor: theme.accent.border},
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  author: {flex: 1},
}));

export default MessageCard;
