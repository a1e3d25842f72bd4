import {signIn} from './SignIn';

/** `attempt` gives a maintainer's call as answered; `send` its body, or throws. */
export const actAsMaintainer = async (
  server,
  email = 'keeper@example.test',
) => {
  const {token, user} = await signIn(server, email, 'maintainer');
  const headers = {authorization: `Bearer ${token}`};
  const attempt = (method, url, body, more) =>
    server.app.inject({method, url, body, headers: {...headers, ...more}});
  const send = async (method, url, body, more) => {
    const answer = await attempt(method, url, body, more);
    if (answer.statusCode >= 300) {
      throw new Error(`${method} ${url}: ${answer.statusCode} ${answer.body}`);
    }
    return answer.body ? answer.json() : undefined;
  };
  return {token, user, attempt, send};
};
