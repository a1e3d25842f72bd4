import {TEST_LOGINS} from '../../TestLogins';
import {device, useDevice, type DeviceSettings} from '../Device';
import MailList from './MailList';

const CHOICES: [keyof DeviceSettings, string, string[]][] = [
  ['location', 'Location', ['granted', 'denied', 'no fix']],
  ['map', 'Map', ['normal', 'tiles fail', 'no token']],
  ['photos', 'Photos', ['granted', 'denied']],
  ['network', 'Network', ['normal', 'slow', 'no answer', 'offline']],
  [
    'language',
    'Device language',
    ['en-US', 'ja-JP', 'zh-TW', 'zh-CN', 'ko-KR', 'fr-FR'],
  ],
];

const sendLink = (detail: string): boolean =>
  window.dispatchEvent(new CustomEvent('applink', {detail}));

const Panel = () => {
  const state = useDevice();
  return (
    <>
      <h2>Device</h2>
      <label>
        Position
        <input
          value={state.position}
          onChange={event => device.set({position: event.target.value})}
        />
      </label>
      {CHOICES.map(([key, label, values]) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={event => device.set({[key]: event.target.value})}>
            {[...new Set([...values, state[key]])].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Open a link
        <input
          placeholder="beatroam://venue/…"
          onKeyDown={event =>
            event.key === 'Enter' && sendLink(event.currentTarget.value)
          }
        />
      </label>
      <p>
        Vibrations <code>{state.vibrations}</code>
      </p>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(email => (
        <p key={email}>
          <code>{email}</code>
        </p>
      ))}
      <h2>Mailbox</h2>
      <MailList />
      <h2>Handed to the system</h2>
      <p>{state.openedLinks[0] ?? 'Links that leave the app show here.'}</p>
      <h2>Photo library</h2>
      {state.savedPhotos.length ? (
        state.savedPhotos.map((uri, index) => (
          <img key={index} src={uri} alt="Saved screenshot" />
        ))
      ) : (
        <p>Screenshots are saved here.</p>
      )}
    </>
  );
};

export default Panel;
