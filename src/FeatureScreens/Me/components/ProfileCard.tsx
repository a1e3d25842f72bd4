import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {User} from '../../../../core/accounts/User';
import useTheme from '../../../Hooks/useTheme';
import Card from '../../../UIElements/Card';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import NameSheet from './NameSheet';

interface ProfileCardProps {
  user: User;
}

const ProfileCard = ({user}: ProfileCardProps) => {
  const {t} = useTranslation();
  const {accent} = useTheme();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card style={styles.card}>
      <IconTile
        icon={user.role === 'maintainer' ? 'shield-account' : 'account-music'}
        size={56}
      />
      <View style={styles.texts}>
        <Label variant="eyebrow" color={accent.text}>
          {t(`me.roles.${user.role}`)}
        </Label>
        <Label variant="barTitle">{user.displayName}</Label>
        <Label variant="meta" muted>
          {user.authId}
        </Label>
      </View>
      <RoundButton
        icon="pencil-outline"
        label={t('me.rename')}
        onPress={() => setRenaming(true)}
      />
      {renaming && (
        <NameSheet name={user.displayName} onClose={() => setRenaming(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});

export default ProfileCard;
