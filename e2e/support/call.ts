import { createPerson } from '../../dev/node/client';
import { createBoardFor, createGuest } from '../../tests/support/boards';
import { button, expect } from './test';

export async function boardWith(...guestNames) {
  const teacher = await createPerson('teacher', { name: 'Maya Torres' });
  const boardId = await createBoardFor(teacher);
  const guests = [];
  for (const name of guestNames) guests.push(await createGuest(teacher, boardId, name));
  return { teacher, guests, boardId, path: `/board/${boardId}` };
}

/** Runs in the page: keeps hold of its connections, and confines them to loopback. */
function watchConnections(iceTransportPolicy) {
  window.connections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      window.connections.push(this);
    }
    setConfiguration(configuration) {
      super.setConfiguration({ ...configuration, iceTransportPolicy });
    }
    async addIceCandidate(candidate) {
      if (candidate.candidate.split(' ')[4] === '127.0.0.1') await super.addIceCandidate(candidate);
    }
  };
}

/** Opens a board on a new device whose calls can be measured. */
export async function callDevice(device, person, path, { relayOnly = false, ...options } = {}) {
  const page = await device({
    as: person,
    path,
    permissions: ['camera', 'microphone'],
    ...options,
  });
  await page.evaluate(watchConnections, relayOnly ? 'relay' : 'all');
  return page;
}

export const callPanel = (page) => page.getByRole('region', { name: 'Call', exact: true });
export const callHealth = (page) => callPanel(page).getByRole('status');
export const tile = (page, name) => callPanel(page).getByRole('group', { name, exact: true });

export async function joinFromPreview(page) {
  await button(page, 'Join call').click();
  await expect(button(page, 'Leave call')).toBeVisible();
}

export async function joinCall(page) {
  await button(page, 'Call').click();
  await joinFromPreview(page);
}

/** What has arrived so far on each connection that this page has not closed. */
export const received = (page) =>
  page.evaluate(() => {
    const open = window.connections.filter(({ signalingState }) => signalingState !== 'closed');
    return Promise.all(
      open.map(async (connection) => {
        const report = await connection.getStats();
        const stats = [...report.values()];
        const inbound = (kind) => stats.find((s) => s.type === 'inbound-rtp' && s.kind === kind);
        const pair = report.get(stats.find((s) => s.type === 'transport')?.selectedCandidatePairId);
        return {
          frames: inbound('video')?.framesDecoded ?? 0,
          energy: inbound('audio')?.totalAudioEnergy ?? 0,
          packets:
            (inbound('audio')?.packetsReceived ?? 0) + (inbound('video')?.packetsReceived ?? 0),
          route: report.get(pair?.localCandidateId)?.candidateType,
        };
      }),
    );
  });

/** How many people this page decodes video from, and hears, over one beep of the fake microphone. */
async function flowing(page) {
  const before = await received(page);
  await page.waitForTimeout(1100);
  const after = await received(page);
  const growing = (figure, least) =>
    after.filter((now, index) => now[figure] - before[index]?.[figure] > least).length;
  return {
    video: growing('frames', 0),
    sound: growing('energy', 0.001),
    anything: growing('packets', 0),
  };
}

export const expectFlowing = (page, expected) =>
  expect.poll(() => flowing(page), { timeout: 60_000, intervals: [0] }).toMatchObject(expected);

export const expectPicture = (page, name) =>
  expect(tile(page, name).locator('video')).toHaveJSProperty('readyState', 4, { timeout: 60_000 });
