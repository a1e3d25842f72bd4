import {useTranslation} from 'react-i18next';
import {changesBetween, type Fact} from '../../../../core/editing/Facts';
import Button from '../../../UIElements/Button';
import Label from '../../../UIElements/Label';
import Sheet from '../../../UIElements/Sheet';
import ChangeCard from '../components/ChangeCard';
import type {Conflict} from './useRecordEditor';

interface ConflictSheetProps<Values> {
  conflict: Conflict<Values>;
  describe: (values: Values) => Fact[];
  onResolve: (joined: Values) => void;
  onClose: () => void;
}

/** What another maintainer saved, beside what this one typed in the same fields. */
const ConflictSheet = <Values,>({
  conflict: {base, theirs, keepingMine, takingTheirs},
  describe,
  onResolve,
  onClose,
}: ConflictSheetProps<Values>) => {
  const {t} = useTranslation();
  const clashes = changesBetween(describe(takingTheirs), describe(keepingMine));
  const changes = changesBetween(describe(base), describe(theirs)).map(
    ({after, ...change}) => ({
      ...change,
      theirs: after,
      yours: clashes.find(({key}) => key === change.key)?.after,
    }),
  );

  return (
    <Sheet
      title={t('maintain.conflict.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(
              clashes.length
                ? 'maintain.conflict.keepMine'
                : 'maintain.editor.keepEditing',
            )}
            onPress={() => onResolve(keepingMine)}
          />
          {clashes.length > 0 && (
            <Button
              look="plain"
              label={t('maintain.conflict.takeTheirs')}
              onPress={() => onResolve(takingTheirs)}
            />
          )}
        </>
      }>
      <Label muted>{t('maintain.conflict.line')}</Label>
      <ChangeCard changes={changes} />
    </Sheet>
  );
};

export default ConflictSheet;
