import {useTranslation} from 'react-i18next';
import RoundButton from './RoundButton';
import TextBox, {type TextBoxProps} from './TextBox';

interface SearchBoxProps extends TextBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const SearchBox = ({label, ...rest}: SearchBoxProps) => {
  const {t} = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      trailing={
        !!rest.value && (
          <RoundButton
            look="bare"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => rest.onChangeText('')}
          />
        )
      }
      {...rest}
    />
  );
};

export default SearchBox;
