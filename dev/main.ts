import {serveLivePreview} from './PreviewHost';
import {developmentUrl} from './server/Databases';
import {createDevServer} from './server/DevServer';
import {FOR_ANYONE} from '../server/src/http/Access';

const main = async (): Promise<void> => {
  const {app, mailbox} = await createDevServer(developmentUrl());
  app.get('/dev/mailbox', FOR_ANYONE, async () => ({items: mailbox.mails}));
  const apiUrl = await app.listen({
    host: '127.0.0.1',
    port: Number(process.env.PORT || 3000),
  });
  const previewPort = Number(process.env.PREVIEW_PORT || 5173);
  await serveLivePreview(apiUrl, previewPort);
  console.log(`API      ${apiUrl}\nPreview  http://localhost:${previewPort}`);
};

main();
