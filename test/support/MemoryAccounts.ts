import {randomInt, randomUUID} from 'node:crypto';
import omit from 'lodash/omit';
import {createMemoryBackend, refusal} from './MemoryBackend';
import {press, settle, type} from './RenderApp';

const ok = data => ({status: 200, data});
const DONE = {status: 204};

/** The in-memory backend with sign-in, favourites and reports. */
export const createAccountBackend = (lists = {}) => {
  const codes = new Map();
  const sessions = new Map();
  const favourites = new Map();
  const filed = [];
  const reports = new Map();
  let changes = 0;
  const nextMoment = () =>
    new Date(Date.UTC(2026, 0, 5, 0, changes++)).toISOString();
  const member = answer => request => {
    const user = sessions.get(request.headers.Authorization?.split(' ')[1]);
    return user ? answer(user, request) : refusal(401, 'Sign in to continue.');
  };

  const routes = {
    'POST /auth/code': ({body}) => {
      codes.set(body.email, String(randomInt(1e7, 1e8)));
      return DONE;
    },
    'POST /auth/session': ({body: {email, code}}) => {
      if (code !== codes.get(email)) {
        return refusal(422, 'Wrong code.', {code: 'Wrong code.'});
      }
      const [name] = email.split('@');
      const token = randomUUID();
      sessions.set(token, {
        id: name,
        authId: email,
        displayName: name,
        role: 'player',
        createdAt: '2026-01-05T00:00:00.000Z',
      });
      return ok({token, user: {...sessions.get(token)}});
    },
    'GET /me': member(user => ok({...user})),
    'GET /favourites': member(user =>
      ok({
        items: [...favourites.values()].filter(
          ({userId}) => userId === user.id,
        ),
      }),
    ),
    'GET /reports': member(user =>
      ok({
        items: [...reports.values()]
          .filter(({userId}) => userId === user.id)
          .map(report => omit(report, 'replies'))
          .reverse(),
        cursor: null,
        more: false,
      }),
    ),
    'POST /reports': member((user, {form}) => {
      filed.push({...form.fields, ...form.files});
      return ok(addReport({userId: user.id, ...form.fields}));
    }),
  };
  for (const {id: venueId} of lists.venues ?? []) {
    routes[`PUT /favourites/${venueId}`] = member(({id: userId}) => {
      favourites.set(userId + venueId, {userId, venueId});
      return DONE;
    });
    routes[`DELETE /favourites/${venueId}`] = member(user => {
      favourites.delete(user.id + venueId);
      return DONE;
    });
  }
  const backend = createMemoryBackend({...lists, routes});

  const addReply = (reportId, fields) => {
    const report = reports.get(reportId);
    const reply = {
      id: randomUUID(),
      reportId,
      createdAt: nextMoment(),
      ...fields,
    };
    reports.set(reportId, {
      ...report,
      replies: [...report.replies, reply],
      replyCount: report.replyCount + 1,
      updatedAt: reply.createdAt,
    });
    return reply;
  };

  const addReport = ({id = randomUUID(), ...fields}) => {
    const createdAt = nextMoment();
    reports.set(id, {
      id,
      category: 'other',
      imageKeys: [],
      status: 'open',
      replies: [],
      replyCount: 0,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    });
    Object.assign(backend.routes, {
      [`GET /reports/${id}`]: member(() =>
        reports.has(id) ? ok(reports.get(id)) : refusal(404, 'Gone.'),
      ),
      [`DELETE /reports/${id}`]: member(() => reports.delete(id) && DONE),
      [`POST /reports/${id}/replies`]: member((user, {body}) =>
        ok(addReply(id, {authorId: user.id, ...body})),
      ),
    });
    return reports.get(id);
  };

  return Object.assign(backend, {
    codes,
    sessions,
    favourites,
    filed,
    addReport,
    addReply,
  });
};

/** Goes through the open sign-in screen. */
export const signInAs = async ({codes}, name) => {
  const email = `${name}@example.test`;
  await type('E-mail address', email);
  await press('Send code');
  await type('Code', codes.get(email));
  await settle();
};
