import type {ReactNode} from 'react';
import {cookieJar} from './CookieJar';

const SIGN_IN_HOST = 'id.arcade-pass.example';

const PLAYS = [
  ['Neon Transit', 'MASTER 13+', '1,008,214', 'SSS'],
  ['終電オーバードライブ', 'MASTER 14', '1,003,870', 'SS'],
  ['Paper Satellite', 'EXPERT 11', '1,009,655', 'SSS+'],
  ['Coin Line Waltz', 'MASTER 12+', '996,402', 'S+'],
  ['Last Credit', 'MASTER 14+', '978,031', 'S'],
];

interface SampleSiteProps {
  url: URL;
  onFollow: (url: string) => void;
}

const SignInPage = ({url, onFollow}: SampleSiteProps) => (
  <form
    className="box"
    action={form => {
      cookieJar.signIn(String(form.get('player')));
      onFollow(url.searchParams.get('return') ?? url.href);
    }}>
    <h2>Arcade Pass</h2>
    <p>One ID for all your games.</p>
    <label>
      Player name
      <input name="player" required maxLength={16} autoComplete="off" />
    </label>
    <button className="action">Continue</button>
  </form>
);

const scoresOf = (player: string): ReactNode => (
  <>
    <div className="box row">
      <div>
        <small>PLAYER</small>
        <h2>{player}</h2>
      </div>
      <div>
        <small>RATING</small>
        <h2>15.42</h2>
      </div>
    </div>
    <div className="box">
      <h2>Recent plays</h2>
      {PLAYS.map(([title, chart, score, rank]) => (
        <div key={title} className="row">
          <div>
            <b>{title}</b>
            <small>{chart}</small>
          </div>
          <div>
            <b>{score}</b>
            <small>{rank}</small>
          </div>
        </div>
      ))}
    </div>
  </>
);

const notice = (title: string, text: string, link?: ReactNode): ReactNode => (
  <div className="box">
    <h2>{title}</h2>
    <p>{text}</p>
    {link}
  </div>
);

const pageAt = (url: URL): ReactNode => {
  const player = cookieJar.player();
  if (url.pathname === '/news') {
    return notice('News', 'Six songs arrive on Thursday.');
  }
  if (url.pathname === '/help') {
    return notice('Help', 'Touch your card to a cabinet to link it.');
  }
  return player
    ? scoresOf(player)
    : notice(
        'Your play data',
        'Sign in to see your rating and recent plays.',
        <a
          className="action"
          href={`https://${SIGN_IN_HOST}/?return=${encodeURIComponent(url.href)}`}>
          Sign in with Arcade Pass
        </a>,
      );
};

/** An invented score site that answers for every host, without the network. */
const SampleSite = ({url, onFollow}: SampleSiteProps) => (
  <div
    className="site"
    onClick={event => {
      const link = (event.target as Element).closest('a');
      if (link) {
        event.preventDefault();
        onFollow(link.href);
      }
    }}>
    <div className="masthead">
      PLAYERS.NET <small>Sample score site</small>
    </div>
    {url.host === SIGN_IN_HOST ? (
      <SignInPage url={url} onFollow={onFollow} />
    ) : (
      <>
        {pageAt(url)}
        <div className="links">
          <a href={`http://${url.host}/news`}>News (http)</a>
          <a href="https://help.arcade-pass.example/help" target="_blank">
            Help (pop-up)
          </a>
          <a href="intent://open#Intent;end">Our app</a>
        </div>
      </>
    )}
  </div>
);

export default SampleSite;
