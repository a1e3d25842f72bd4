import {expect, test} from '../support/BrowserTest';

const expectTabs = (page, names) =>
  expect(page.getByRole('tab')).toContainText(names);

test('acceptance 12: an unsupported device language shows English', async ({
  phone,
  page,
}) => {
  const english = ['Map', 'Songs', 'Scores', 'Tools', 'Me'];
  await phone.open({language: 'fr-FR'});
  await expectTabs(page, english);
  await expect(page.getByText('No venues yet')).toBeVisible();

  await phone.set({language: 'zh-TW'});
  await expectTabs(page, ['地圖', '歌曲', '成績', '工具', '我的']);

  await phone.set({language: 'th-TH'});
  await expectTabs(page, english);
  await phone.tab('Me');
  await expect(page.getByText('English')).toBeVisible();
});

test('the sign-in mail and the server’s refusals follow the device', async ({
  phone,
  page,
  server,
}) => {
  await phone.open({language: 'ko-KR'});
  await phone.tab('내 정보');
  await phone.tap('로그인');
  await page.getByLabel('이메일 주소').fill('mika@example.test');
  await phone.tap('인증번호 받기');
  const box = page.getByRole('textbox', {name: '인증번호'});
  await box.waitFor();
  const code = server.mailbox.codeFor('mika@example.test');
  expect(server.mailbox.mails[0].subject).toBe(`Beatroam 인증번호: ${code}`);

  await box.fill(code.replace(/^./, digit => (Number(digit) + 1) % 10));
  await expect(page.getByText('인증번호가 맞지 않아요')).toBeVisible();
});
