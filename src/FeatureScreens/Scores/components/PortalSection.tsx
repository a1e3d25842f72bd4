import {useTranslation} from 'react-i18next';
import {hostOf} from '../../../../core/portals/Address';
import type {ScorePortal} from '../../../../core/portals/ScorePortal';
import useTheme from '../../../Hooks/useTheme';
import Entering from '../../../UIElements/Entering';
import ListCard from '../../../UIElements/ListCard';
import Section from '../../../UIElements/Section';

interface PortalSectionProps {
  title: string;
  portals: ScorePortal[];
  onChoose: (portal: ScorePortal) => void;
}

const PortalSection = ({title, portals, onChoose}: PortalSectionProps) => {
  const {t} = useTranslation();
  const {trioOf} = useTheme();

  const renderPortal = (portal: ScorePortal, index: number) => {
    const {key, game, label, url} = portal;
    return (
      <Entering key={key} index={index}>
        <ListCard
          icon="trophy-outline"
          tone={trioOf(game.color)}
          title={
            game.extraPortals.length
              ? t('scores.named', {
                  game: game.name,
                  label: label ?? t('scores.mainSite'),
                })
              : game.name
          }
          meta={hostOf(url) ?? undefined}
          onPress={() => onChoose(portal)}
        />
      </Entering>
    );
  };

  return portals.length ? (
    <Section title={title}>{portals.map(renderPortal)}</Section>
  ) : null;
};

export default PortalSection;
