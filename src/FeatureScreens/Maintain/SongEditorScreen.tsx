import {useTranslation} from 'react-i18next';
import {twinSong} from '../../../core/editing/Twins';
import type {Song} from '../../../core/songs/Song';
import type {SongInput} from '../../../core/songs/SongSchema';
import {
  selectGamesById,
  selectSongs,
  selectSong,
} from '../../../features/catalogue/CatalogueSelectors';
import {
  blankSong,
  chartsFor,
  songForm,
  type SongValues,
} from '../../../features/maintain/forms/SongForm';
import {selectOnlyGame} from '../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import {songTitle} from '../../Translations/SongTitle';
import FieldRow from '../../UIElements/FieldRow';
import RecordEditor from './editor/RecordEditor';
import ChartListFields from './fields/ChartListFields';
import DateField from './fields/DateField';
import EditorField from './fields/EditorField';
import FieldGroup from './fields/FieldGroup';
import GameField from './fields/GameField';
import ListField from './fields/ListField';
import useFacts from './useFacts';

const SongEditorScreen = ({route}: ScreenProps<'SongEditor'>) => {
  const {songId} = route.params;
  const {t} = useTranslation();
  const facts = useFacts();
  const games = useAppSelector(selectGamesById);
  const onlyGame = useAppSelector(selectOnlyGame);
  const songs = useAppSelector(selectSongs);

  const warn = (input: SongInput, stored?: Song): string | undefined =>
    !stored && twinSong(songs, input) ? t('maintain.twin.song') : undefined;

  const inGame = (values: SongValues, id: string): SongValues => ({
    ...values,
    gameId: id,
    charts: songId ? values.charts : chartsFor(games.get(id), values.charts),
  });

  return (
    <RecordEditor
      kind={songForm}
      title={t(songId ? 'maintain.edit.song' : 'maintain.add.songs')}
      select={songId ? state => selectSong(state, songId) : undefined}
      create={{
        path: songForm.path,
        blank: blankSong(onlyGame),
      }}
      warn={warn}
      describe={facts.song}
      removal={song => ({
        name: songTitle(song, t),
        consequence: t('maintain.remove.song', {count: song.charts.length}),
      })}>
      {form => (
        <>
          <FieldGroup icon="music-note" title={t('maintain.groups.basics')}>
            <GameField
              {...form.bind('gameId')}
              onChangeText={id => form.setValues(inGame(form.values, id))}
            />
            <EditorField
              label={t('maintain.fields.title')}
              autoCapitalize="none"
              {...form.bind('title')}
            />
            <EditorField
              label={t('maintain.fields.artist')}
              autoCapitalize="none"
              {...form.bind('artist')}
            />
            <DateField
              hint={t('maintain.hints.addedAt')}
              {...form.bind('addedAt')}
            />
          </FieldGroup>
          {!!form.values.gameId && (
            <ChartListFields form={form} game={games.get(form.values.gameId)} />
          )}
          <FieldGroup icon="tune-variant" title={t('maintain.groups.details')}>
            <EditorField
              label={t('maintain.fields.genre')}
              {...form.bind('genre')}
            />
            <FieldRow>
              <EditorField
                label={t('maintain.fields.bpm')}
                inputMode="decimal"
                {...form.bind('bpm')}
              />
              <EditorField
                label={t('maintain.fields.bpmMin')}
                placeholder={t('maintain.hints.bpmMin')}
                inputMode="decimal"
                {...form.bind('bpmMin')}
              />
            </FieldRow>
            <EditorField
              label={t('maintain.fields.reading')}
              hint={t('maintain.hints.reading')}
              {...form.bind('reading')}
            />
            <ListField
              form={form}
              path="aliases"
              label={t('maintain.fields.aliases')}
              hint={t('maintain.hints.aliases')}
            />
          </FieldGroup>
        </>
      )}
    </RecordEditor>
  );
};

export default SongEditorScreen;
