import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {ReportCategory} from '../../../../core/reports/Report';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {
  selectLinkedRecord,
  type LinkedRecord,
} from '../../../../features/reports/LinkedRecord';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import SettingRow from '../../../UIElements/SettingRow';
import Sheet from '../../../UIElements/Sheet';
import RecordSearchView from './RecordSearchView';

interface LinkSheetProps {
  category: ReportCategory;
  /** What is linked now. */
  targetId: string | undefined;
  onChoose: (record: LinkedRecord) => void;
  onClose: () => void;
}

/** Finds the record to link. A machine is found by way of its venue. */
const LinkSheet = ({category, targetId, onChoose, onClose}: LinkSheetProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const games = useAppSelector(selectGamesById);
  const linked = useAppSelector(state => selectLinkedRecord(state, targetId));
  const forMachine = category === 'machine';
  const [{venue}, setFound] = useState<LinkedRecord>(forMachine ? linked : {});

  return (
    <Sheet
      tall
      title={t(`reports.form.chooseLink.${category}`)}
      onClose={onClose}
      footer={
        venue && (
          <Button
            look="plain"
            icon="magnify"
            label={t('reports.form.otherVenue')}
            onPress={() => setFound({})}
          />
        )
      }>
      {venue ? (
        <>
          <Label variant="cardTitle" muted numberOfLines={2}>
            {venue.name}
          </Label>
          <ScrollView>
            <Card flush>
              {venue.machines.map(machine => {
                const game = games.get(machine.gameId);
                return (
                  <SettingRow
                    key={machine.id}
                    icon={CATEGORY_ICONS.machine}
                    tone={game && theme.trioOf(game.color)}
                    title={game?.name ?? t('reports.categories.machine')}
                    line={machine.version}
                    onPress={() => onChoose({venue, machine})}
                  />
                );
              })}
              <SettingRow
                icon="plus"
                tone="neutral"
                title={t('reports.form.unlistedMachine')}
                onPress={() => onChoose({venue})}
              />
            </Card>
          </ScrollView>
        </>
      ) : (
        <RecordSearchView
          category={category}
          onChoose={forMachine ? setFound : onChoose}
        />
      )}
    </Sheet>
  );
};

export default LinkSheet;
