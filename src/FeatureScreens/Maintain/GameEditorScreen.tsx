import {useTranslation} from 'react-i18next';
import type {Game} from '../../../core/games/Game';
import {usesOf} from '../../../core/games/GameUses';
import {
  selectGames,
  selectGamesById,
} from '../../../features/catalogue/CatalogueSelectors';
import {blankGame, gameForm} from '../../../features/maintain/forms/GameForm';
import {useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import type {ScreenProps} from '../../Navigators/Routes';
import {GAME_COLORS} from '../../styles/GameColors';
import {FORMULA_OPTIONS} from '../../UIElements/RecordOptions';
import RecordEditor from './editor/RecordEditor';
import type {Removal} from './editor/RemovalSheet';
import ColorField from './fields/ColorField';
import EditorField from './fields/EditorField';
import FieldGroup from './fields/FieldGroup';
import ListField from './fields/ListField';
import PickerField from './fields/PickerField';
import PortalFields from './fields/PortalFields';
import useFacts from './useFacts';

const GameEditorScreen = ({route}: ScreenProps<'GameEditor'>) => {
  const {gameId} = route.params;
  const {t} = useTranslation();
  const facts = useFacts();
  const games = useAppSelector(selectGames);
  const venues = useFeed('venues').items;
  const songs = useFeed('songs').items;

  const removal = ({id, name}: Game): Removal => {
    const uses = usesOf(id, venues, songs);
    return uses.machines || uses.songs
      ? {
          name,
          barred: true,
          consequence: t('messages.catalogue.gameInUse', uses),
        }
      : {name, consequence: t('maintain.remove.game')};
  };

  return (
    <RecordEditor
      kind={gameForm}
      title={t(gameId ? 'maintain.edit.game' : 'maintain.add.games')}
      select={gameId ? state => selectGamesById(state).get(gameId) : undefined}
      create={{
        path: gameForm.path,
        blank: blankGame(GAME_COLORS[games.length % GAME_COLORS.length]),
      }}
      describe={facts.game}
      removal={removal}>
      {form => (
        <>
          <FieldGroup
            icon="gamepad-variant-outline"
            title={t('maintain.groups.basics')}>
            <EditorField
              label={t('maintain.fields.name')}
              {...form.bind('name')}
            />
            <ColorField {...form.bind('color')} />
            <ListField
              commas
              form={form}
              path="difficultyNames"
              label={t('maintain.fields.difficultyNames')}
              hint={t('maintain.hints.difficultyNames')}
              placeholder={'BASIC\nADVANCED\nEXPERT\nMASTER'}
              autoCapitalize="characters"
            />
            <PickerField
              label={t('maintain.fields.ratingFormula')}
              options={[
                {value: '', label: t('maintain.editor.none')},
                ...FORMULA_OPTIONS,
              ]}
              value={form.values.ratingFormula}
              error={form.errorAt('ratingFormula')}
              onChange={id => form.setFieldValue('ratingFormula', id)}
            />
          </FieldGroup>
          <PortalFields form={form} />
        </>
      )}
    </RecordEditor>
  );
};

export default GameEditorScreen;
