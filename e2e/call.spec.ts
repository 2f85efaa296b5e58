import { startLesson } from '@/domain/billing/contracts';
import { removeParticipant, revokeInviteCode } from '@/domain/sharing/contracts';
import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { endAfter } from '../tests/support/billing';
import { createGuest } from '../tests/support/boards';
import { bookLesson, storedLesson } from '../tests/support/lessons';
import { drawLine, expectInk } from './support/board';
import {
  boardWith,
  callDevice,
  callHealth,
  callPanel,
  expectFlowing,
  expectPicture,
  joinCall,
  joinFromPreview,
  received,
  tile,
} from './support/call';
import { startCoturn } from './support/coturn';
import { inDialog } from './support/library';
import { button, expect, shown, test } from './support/test';

const BOTH = { video: 1, sound: 1 };
const SLOWLY = { timeout: 60_000 };

// One at a time: encoding video for two calls at once starves a small machine.
test.describe.configure({ mode: 'default' });

async function startedLesson() {
  const teacher = await createPerson('teacher', { name: 'Maya Torres' });
  const { id, boardId } = await bookLesson(teacher, { withCall: true });
  await teacher.call(startLesson, { lessonId: id });
  const guest = await createGuest(teacher, boardId, 'Leo');
  return {
    teacher,
    guest,
    lesson: await storedLesson(id),
    path: `/board/${boardId}?lessonId=${id}`,
  };
}

test('acceptance 9: refused permissions join listen-only, with a settings banner', async ({
  device,
}) => {
  const { teacher, guest, lesson, path } = await startedLesson();
  const maya = await callDevice(device, teacher, path);
  const leo = await callDevice(device, guest, path, { permissions: [] });

  await joinFromPreview(maya);
  await joinFromPreview(leo);
  await expect(leo.getByText(/^Listen-only/)).toBeVisible();
  await expectFlowing(leo, BOTH);
  await expectPicture(leo, 'Maya Torres');
  await expect(leo.locator('audio')).toHaveJSProperty('paused', false);
  await expect(tile(maya, 'Leo, muted')).toBeVisible();

  await test.step('on a small phone, the call gives way to the tool’s options', async () => {
    await leo.setViewportSize({ width: 360, height: 740 });
    await expect(button(leo, 'Hand')).toBeHidden();
    await button(leo, 'Pen').click();
    await button(leo, 'Expand call').click();
    await expect(leo.getByRole('group', { name: 'Tool options' })).toBeHidden();
    await expect(tile(leo, 'Maya Torres')).toBeVisible();
  });

  await test.step('on a phone turned on its side, nothing is closed, covered or squeezed', async () => {
    await button(leo, 'Insert').click();
    await leo.setViewportSize({ width: 740, height: 360 });
    await expect.poll(async () => (await callPanel(leo).boundingBox()).x).toBeGreaterThan(400);
    const choosing = leo.waitForEvent('filechooser');
    await inDialog(leo, 'PDF or image').click();
    await (await choosing).setFiles({ name: 'a.pdf', mimeType: '', buffer: Buffer.from('No PDF') });
    await expect(leo.getByRole('alert')).toContainText('wasn’t inserted');
    await expect(button(leo, 'Retry')).toBeHidden();
    await button(leo.getByRole('alert'), 'Dismiss').click();

    const { height } = await tile(leo, 'Maya Torres').boundingBox();
    await button(maya, 'Chat').click();
    await maya.getByLabel('Message').fill('Can you hear me? '.repeat(5));
    await maya.keyboard.press('Enter');
    await expect(button(leo, 'Chat, 1 unread')).toBeVisible();
    expect(await tile(leo, 'Maya Torres').boundingBox()).toMatchObject({ height });

    await button(leo, 'Pen').click();
    const options = await leo.getByRole('group', { name: 'Tool options' }).boundingBox();
    expect(options.x + options.width).toBeLessThan(
      (await tile(leo, 'Maya Torres').boundingBox()).x,
    );
    await button(leo, 'Pen').click();

    await drawLine(maya, { x: 200, y: 300 }, { x: 300, y: 300 });
    for (const page of [maya, leo]) {
      await page.mouse.move(200, 340);
      await page.mouse.wheel(0, 9000);
      await button(page, 'Back to content').click();
    }
  });

  await test.step('allowing them later needs no rejoin', async () => {
    await button(leo, 'Open settings').click();
    await leo.context().grantPermissions(['camera', 'microphone']);
    await button(leo.getByRole('dialog'), 'Try again').click();
    await expectFlowing(maya, BOTH);
    await expect(leo.getByText(/^Listen-only/)).toBeHidden();
  });

  await test.step('Back asks before it hangs up', async () => {
    await button(maya, 'Back').click();
    await inDialog(maya, 'Stay').click();
    await expect(callHealth(maya)).toHaveText('Connected');
  });

  await test.step('an empty call counts down, unless the teacher carries on without it', async () => {
    await button(leo, 'Leave call').click();
    await button(maya, 'Leave call').click();
    const countdown = maya.getByRole('status').filter({ hasText: 'Nobody is in the call' });
    await expect(countdown.getByRole('timer')).toHaveText(/^9:\d\d$/);
    await button(maya, 'Carry on without a call').click();
    await expect(countdown).toBeHidden();
    expect(await storedLesson(lesson.id)).toMatchObject({ state: 'live', withCall: false });
  });
});

test('call: two people see and hear each other, mute, rejoin, and end with the lesson', async ({
  device,
}) => {
  const { teacher, guest, lesson, path } = await startedLesson();
  const maya = await callDevice(device, teacher, path);
  const leo = await callDevice(device, guest, path);

  await test.step('the preview shows a picture and a level, and sends neither', async () => {
    await joinFromPreview(maya);
    await expectPicture(leo, 'You');
    await leo.waitForFunction(
      () => document.querySelector('[aria-label="Microphone level"]').ariaValueNow > 0,
    );
    await expect(shown(leo, 'Maya Torres is in the call.')).toBeVisible();
    await expect(callHealth(maya)).toHaveText('Waiting for others');
    expect(await received(leo)).toEqual([]);
  });

  await joinFromPreview(leo);
  await Promise.all([expectFlowing(maya, BOTH), expectFlowing(leo, BOTH)]);
  await Promise.all([expectPicture(maya, 'Leo'), expectPicture(leo, 'Maya Torres')]);
  await expect(callHealth(leo)).toHaveText('Connected');
  await expect(callPanel(maya).getByRole('timer')).not.toHaveText('0:00');

  await button(leo, 'Mute').click();
  await button(maya, 'Turn camera off').click();
  await Promise.all([
    expectFlowing(maya, { video: 1, sound: 0 }),
    expectFlowing(leo, { video: 0, sound: 1 }),
  ]);

  await test.step('five rejoins make one tile, still muted', async () => {
    for (let rejoin = 0; rejoin < 5; rejoin++) {
      await button(leo, 'Leave call').click();
      await joinCall(leo);
    }
    await expectFlowing(maya, { video: 1, sound: 0 });
    await expect(tile(maya, 'Leo, muted')).toHaveCount(1);
    expect(await received(maya)).toHaveLength(1);
    expect((await adminDb.collection(`boards/${lesson.boardId}/callers`).get()).size).toBe(2);
  });

  await test.step('the overlay moves, stops short of the tools, and collapses', async () => {
    const start = await callPanel(maya).boundingBox();
    await maya.mouse.move(start.x + 20, start.y + 24);
    await maya.mouse.down();
    await maya.mouse.move(500, 795, { steps: 6 });
    await maya.mouse.up();
    await expect.poll(async () => (await callPanel(maya).boundingBox()).x).toBeLessThan(700);
    await button(maya, 'Eraser').click();
    await button(maya, 'Collapse call').click();
    await expectFlowing(maya, { video: 0, sound: 0 });
  });

  await test.step('ending the lesson ends the call and frees the devices', async () => {
    await button(leo, 'Unmute').click();
    await expectFlowing(maya, { video: 0, sound: 1 });
    const tracks = await leo.evaluateHandle(() => [
      window.connections.at(-1).getSenders()[0].track,
      ...document.querySelector('video').srcObject.getTracks(),
    ]);
    await endAfter(teacher, lesson, 0);
    await expect(callPanel(leo)).toBeHidden();
    await expect(callPanel(maya)).toBeHidden();
    expect(await tracks.evaluate((all) => all.map((track) => track.readyState))).toEqual([
      'ended',
      'ended',
    ]);
  });
});

test('call: four people, the teacher’s mute, and removal', async ({ device }) => {
  test.slow();
  const { teacher, guests, boardId, path } = await boardWith('Leo', 'Ana', 'Sam');
  const pages = await Promise.all(
    [teacher, ...guests].map((person) =>
      callDevice(device, person, path, { viewport: { width: 640, height: 600 } }),
    ),
  );
  const [maya, leo, ana, sam] = pages;
  await Promise.all(pages.map(joinCall));
  await Promise.all(pages.map((page) => expectFlowing(page, { video: 3, sound: 3 })));

  await expect(button(ana, 'Mute Leo')).toBeHidden();
  await button(maya, 'Mute Leo').click();
  await expect(button(leo, 'Unmute')).toBeVisible();
  await expectFlowing(ana, { video: 3, sound: 2 });

  await test.step('the others stop sending, even to a device that does not hang up', async () => {
    await sam.evaluate(() => window.connections.forEach((open) => (open.close = () => {})));
    await teacher.call(removeParticipant, { boardId, uid: guests[2].uid });
    await teacher.call(revokeInviteCode, { code: guests[1].code });
    await Promise.all([
      expectFlowing(sam, { anything: 0 }),
      expectFlowing(ana, { anything: 0 }),
      expectFlowing(leo, BOTH),
    ]);
    expect(await received(maya)).toHaveLength(1);
    await expect(callPanel(maya).getByRole('group')).toHaveCount(2);
  });
});

test('call: relay-only through coturn, which fails and comes back', async ({
  device,
}, testInfo) => {
  const { teacher, guests, path } = await boardWith('Leo');
  let stopRelay = await startCoturn(testInfo.outputPath('coturn'));
  try {
    const maya = await callDevice(device, teacher, path, { relayOnly: true });
    const leo = await callDevice(device, guests[0], path, { relayOnly: true });
    await Promise.all([maya, leo].map(joinCall));
    await Promise.all([expectFlowing(maya, BOTH), expectFlowing(leo, BOTH)]);
    expect(await received(maya)).toMatchObject([{ route: 'relay' }]);
    await button(leo, 'Mute').click();

    await stopRelay();
    await expect(callHealth(maya)).toHaveText('Reconnecting…', SLOWLY);

    await test.step('the board and the chat work without a route', async () => {
      await button(leo, 'Chat').click();
      // Just below the chat and beside the tiles, where the overlay must let the pen through.
      const chat = await leo.getByLabel('Message').boundingBox();
      const y = chat.y + chat.height + 40;
      await drawLine(leo, { x: 800, y }, { x: 200, y });
      await expectInk(maya, { x: 300, y });
      await leo.getByLabel('Message').fill('I can’t hear <b>you</b>');
      await leo.keyboard.press('Enter');
      await button(maya, 'Chat, 1 unread').click();
      await expect(maya.getByRole('log')).toContainText('I can’t hear <b>you</b>');
      await expect(maya.getByText(/^No route for sound and video to Leo/)).toBeVisible(SLOWLY);
    });

    stopRelay = await startCoturn(testInfo.outputPath('coturn'));
    await expect(callHealth(maya)).toHaveText('Connected', SLOWLY);
    await Promise.all([expectFlowing(maya, { video: 1, sound: 0 }), expectFlowing(leo, BOTH)]);
    await expect(button(leo, 'Unmute')).toBeVisible();
  } finally {
    await stopRelay();
  }
});

test('call: a busy camera, a weak link, a lost network and a second device', async ({ device }) => {
  const { teacher, guests, boardId, path } = await boardWith('Leo');
  const maya = await callDevice(device, teacher, path);
  const leo = await callDevice(device, guests[0], path);
  await leo.evaluate(() => {
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted.video ? Promise.reject(new DOMException('', 'NotReadableError')) : capture(wanted);
  });
  await maya.evaluate(() => {
    const lossy = new Map([['report', { type: 'remote-inbound-rtp', fractionLost: 0.4 }]]);
    RTCRtpSender.prototype.getStats = async () => lossy;
  });
  await Promise.all([maya, leo].map(joinCall));

  await expect(leo.getByText(/^Audio only: your camera is missing/)).toBeVisible();
  await expectFlowing(maya, { video: 0, sound: 1 });
  await expect(tile(leo, 'Maya Torres')).toContainText('Weak connection', SLOWLY);
  await expectFlowing(leo, { video: 0, sound: 1 });

  await leo.context().setOffline(true);
  await expect(callHealth(leo)).toHaveText('Reconnecting…', SLOWLY);
  // As the sweep would, after a longer silence.
  await adminDb.doc(`boards/${boardId}/callers/${guests[0].uid}`).delete();
  await expect(callHealth(maya)).toHaveText('Waiting for others');
  await leo.context().setOffline(false);
  await expectFlowing(maya, { video: 0, sound: 1 });

  await test.step('a second device takes the first one’s place, and closing it hangs up', async () => {
    const tablet = await callDevice(device, teacher, path);
    await joinCall(tablet);
    await expect(callPanel(maya)).toBeHidden();
    await expectPicture(leo, 'Maya Torres');
    const agreeing = tablet.waitForEvent('dialog').then((question) => question.accept());
    await Promise.all([agreeing, tablet.goto('about:blank')]);
    await expect(callHealth(leo)).toHaveText('Waiting for others');
  });

  await button(leo, 'Leave call').click();
  await leo.context().setOffline(true);
  await button(leo, 'Call unavailable offline').click();
  await expect(leo.getByText(/^Calls need a connection/)).toBeVisible();
});
