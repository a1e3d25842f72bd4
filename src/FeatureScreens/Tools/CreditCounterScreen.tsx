import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {describeScale} from '../../../core/text/FixedPoint';
import {
  countCredits,
  priceScale,
  readPrice,
  TOKENS,
  totalsOf,
  UNITS,
} from '../../../core/tools/Credits';
import {
  creditAdded,
  creditsReset,
  creditUndone,
  priceTyped,
  unitChosen,
} from '../../../features/tools/CreditsSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import useSay from '../../Hooks/useSay';
import Card from '../../UIElements/Card';
import ConfirmSheet from '../../UIElements/ConfirmSheet';
import FieldRow from '../../UIElements/FieldRow';
import Label from '../../UIElements/Label';
import Section from '../../UIElements/Section';
import SelectField from '../../UIElements/SelectField';
import StatPair from '../../UIElements/StatPair';
import ControlBar from './components/ControlBar';
import CreditTotals from './components/CreditTotals';
import FigureField from './components/FigureField';
import FigureRow from './components/FigureRow';
import ToolPage from './components/ToolPage';
import useToolWords, {NO_FIGURE} from './useToolWords';

const CreditCounterScreen = () => {
  const {t} = useTranslation();
  const {number} = useFormats();
  const {amount} = useToolWords();
  const say = useSay();
  const dispatch = useAppDispatch();
  const {unit, prices, runs} = useAppSelector(state => state.credits);
  const priceBox = useRef<TextInput>(null);
  const [refused, setRefused] = useState(false);
  const [resetting, setResetting] = useState(false);
  const typed = prices[unit] ?? '';
  const scale = priceScale(unit);
  const price = readPrice(typed, unit);
  const wrong = !price && (refused || !!typed);

  const handleAdd = (): void => {
    dispatch(creditAdded());
    setRefused(!price);
    if (!price) {
      priceBox.current?.focus();
    }
  };

  const handleReset = (): void => {
    dispatch(creditsReset());
    setResetting(false);
  };

  return (
    <ToolPage
      title={t('tools.credits.title')}
      footer={
        <ControlBar
          left={{
            icon: 'trash-can-outline',
            label: t('tools.reset'),
            disabled: !runs.length,
            onPress: () => setResetting(true),
          }}
          main={{
            icon: 'plus',
            label: t('tools.credits.add'),
            onPress: handleAdd,
          }}
          right={{
            icon: 'undo-variant',
            label: t('tools.credits.undo'),
            disabled: !runs.length,
            onPress: () => dispatch(creditUndone()),
          }}
        />
      }>
      <CreditTotals runs={runs} unit={unit} />
      <StatPair
        left={{
          label: t('tools.credits.credits'),
          value: number(countCredits(runs)),
        }}
        right={{
          label: t('tools.credits.next'),
          value: price ? amount(price) : NO_FIGURE,
        }}
      />
      <View style={styles.price}>
        <FieldRow>
          <FigureField
            ref={priceBox}
            label={t('tools.credits.price')}
            decimals={scale.decimals}
            value={typed}
            error={wrong ? say(describeScale(scale)) : undefined}
            onChangeText={text => dispatch(priceTyped(text))}
          />
          <SelectField
            label={t('tools.credits.unit')}
            options={UNITS.map(value => ({
              value,
              label: value === TOKENS ? t('tools.credits.tokenUnit') : value,
            }))}
            value={unit}
            onChange={chosen => dispatch(unitChosen(chosen))}
          />
        </FieldRow>
        <Label variant="meta" muted>
          {t('tools.credits.priceHint')}
        </Label>
      </View>
      {runs.length > 0 && (
        <Section title={t('tools.credits.byPrice')}>
          <Card flush>
            {runs.map((run, index) => (
              <FigureRow
                key={index}
                text={t('tools.credits.run', {
                  credits: run.count,
                  price: amount(run),
                })}
                figure={amount(totalsOf([run])[0])}
              />
            ))}
          </Card>
        </Section>
      )}
      {resetting && (
        <ConfirmSheet
          question={t('tools.credits.resetQuestion')}
          consequence={t('tools.credits.resetLine')}
          confirmLabel={t('tools.credits.resetConfirm')}
          onConfirm={handleReset}
          onClose={() => setResetting(false)}
        />
      )}
    </ToolPage>
  );
};

const styles = StyleSheet.create({price: {gap: 8}});

export default CreditCounterScreen;
