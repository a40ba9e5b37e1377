import {
  choosePhotos,
  expect,
  listOutboxMessages,
  openApp,
  openTab,
  PHOTO_PATHS,
  pressButton,
  test,
} from './support';
import {
  createNegotiation,
  getComposer,
  getMessageList,
  listShownTexts,
  postMessage,
  sendText,
  submitOffer,
  waitForPushToken,
} from './support/chat';

test(
  'a message shows as unread in the seller’s Inbox and sends a push',
  { tag: '@acceptance-08' },
  async ({ page, openSecondApp }) => {
    const { seller, buyer, listing } = await createNegotiation();
    const [pushToken] = await Promise.all([
      waitForPushToken(page),
      openApp(page, { user: seller }),
    ]);
    await openTab(page, 'Inbox');
    await expect(page.getByText('No messages yet')).toBeVisible();
    const buyerPage = await openSecondApp({
      user: buyer,
      path: `/listings/${listing.id}`,
    });

    await pressButton(buyerPage, 'Message Seller');
    await sendText(buyerPage, 'Does it fit a 1994?');

    await expect(
      page.getByRole('link', { name: /Dani Rivera · 1 unread.*Does it fit/ }),
    ).toBeVisible();
    await expect(
      page.getByRole('tab', { name: 'Inbox, 1 unread' }),
    ).toBeVisible();
    await expect
      .poll(() => listOutboxMessages(pushToken))
      .toMatchObject([
        { body: expect.stringContaining('Does it fit a 1994?') },
      ]);
  },
);

test('a tapped push opens the conversation, and the sender sees it read', async ({
  page,
  openSecondApp,
}) => {
  const { seller, buyer, path } = await createNegotiation();
  const [pushToken] = await Promise.all([
    waitForPushToken(page),
    openApp(page, { user: seller }),
  ]);
  const buyerPage = await openSecondApp({ user: buyer, path });
  await sendText(buyerPage, 'Still for sale?');
  await expect.poll(() => listOutboxMessages(pushToken)).toHaveLength(1);
  const [push] = await listOutboxMessages(pushToken);

  await page.evaluate(
    detail => dispatchEvent(new CustomEvent('preview.pushTap', { detail })),
    JSON.parse(push!.body.split('\n').at(-1)!) as object,
  );

  await expect(getMessageList(page).getByText('Still for sale?')).toBeVisible();
  await expect(buyerPage.getByText(/^Read · /)).toBeVisible();
});

test('two users agree on a price, and the seller reserves the listing', async ({
  page,
  openSecondApp,
}) => {
  const { seller, buyer, listing, path } = await createNegotiation();
  await openApp(page, { user: buyer, path: `/listings/${listing.id}` });
  await pressButton(page, 'Make Offer');
  await submitOffer(page, '$150');
  const sellerPage = await openSecondApp({ user: seller, path });

  await pressButton(sellerPage, 'Counter');
  await submitOffer(sellerPage, '165');
  await expect(page.getByText('Countered')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(sellerPage.getByText(/Accepted your \$165 offer/)).toBeVisible();
  await pressButton(sellerPage, 'Reserve');

  await expect(
    page.getByText('Reserved for you', { exact: true }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(
    page.getByText('Reserved', { exact: true }).last(),
  ).toBeVisible();
});

test('messages from both sides of a disconnect arrive once each, in order', async ({
  page,
  openSecondApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests();
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Line 1' });
  await openApp(page, { user: buyer, path });
  const sellerPage = await openSecondApp({ user: seller, path });
  await expect(page.getByText(/^Read · /)).toBeVisible();

  await page.context().setOffline(true);
  await sendText(page, 'Line 4');
  await sendText(page, 'Line 5');
  await expect(page.getByText('Waiting for a connection')).toHaveCount(2);
  await postMessage(seller, conversationId, { text: 'Line 2' });
  await postMessage(seller, conversationId, { text: 'Line 3' });
  await page.context().setOffline(false);
  await expect(getMessageList(sellerPage).getByText('Line 5')).toBeVisible();
  await sendText(sellerPage, 'Line 6');

  const expectedLines = [1, 2, 3, 4, 5, 6].map(number => `Line ${number}`);
  for (const memberPage of [page, sellerPage]) {
    await expect
      .poll(() => listShownTexts(memberPage, /^Line/))
      .toEqual(expectedLines);
  }
});

test('a first message written offline reaches the seller on reconnecting', async ({
  page,
  openSecondApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests();
  const { seller, buyer, listing } = await createNegotiation();
  const sellerPage = await openSecondApp({ user: seller });
  await openTab(sellerPage, 'Inbox');
  await openApp(page, { user: buyer, path: `/listings/${listing.id}` });
  await expect(page.getByText('Message Seller')).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'Message Seller');
  await sendText(page, 'Still for sale?');
  await page.context().setOffline(false);

  await expect(sellerPage.getByText('Still for sale?')).toBeVisible();
  await expect(page.getByText(/^Sent · /)).toBeVisible();
});

test('the other member sees typing, then a private photo', async ({
  page,
  openSecondApp,
}) => {
  const { seller, buyer, conversationId, path } = await createNegotiation();
  await postMessage(buyer, conversationId, { text: 'Any photos?' });
  await openApp(page, { user: buyer, path });
  const sellerPage = await openSecondApp({ user: seller, path });
  await expect(page.getByText(/^Read · /)).toBeVisible();

  await getComposer(sellerPage).fill('One moment');
  await expect(page.getByText('typing…')).toBeVisible();
  await pressButton(sellerPage, 'Send a photo');
  await choosePhotos(
    sellerPage,
    () => pressButton(sellerPage, 'Choose from gallery'),
    [PHOTO_PATHS[1]],
  );

  await expect(
    page.getByRole('button', { name: 'View photo' }).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('a long conversation opens at its end and loads older messages on scroll', async ({
  page,
}) => {
  const { buyer, conversationId, path } = await createNegotiation();
  for (let number = 1; number <= 45; number += 1) {
    await postMessage(buyer, conversationId, { text: `Line ${number}` });
  }
  await openApp(page, { user: buyer, path });
  await expect(page.getByText('Line 45')).toBeInViewport();

  await getMessageList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Line 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});
