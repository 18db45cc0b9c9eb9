import { expect, test } from './support/fixtures';
import { API_PORT, SECOND_API_PORT } from './support/ports';
import { createBookedCall } from './support/server';

/** Exposes the page's newest RTCPeerConnection, and keeps its media on loopback. */
function observePeerConnections() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnection = this;
    }

    async addIceCandidate(candidate) {
      if (candidate.candidate.includes(' 127.0.0.1 ')) await super.addIceCandidate(candidate);
    }
  };
}

async function listReceivedMediaKinds() {
  const reports = [...(await window.peerConnection.getStats()).values()];
  return reports
    .filter(
      (report) =>
        report.type === 'inbound-rtp' && (report.framesDecoded > 0 || report.totalAudioEnergy > 0),
    )
    .map(({ kind }) => kind)
    .sort();
}

async function joinCall(app, session, apiPort) {
  await app.page.addInitScript(observePeerConnections);
  await app.open({ session, apiPort, fakes: { call: 'webrtc' } });
  await app.getRow('Call with').click();
  await app.getButton('Join the call').click();
}

test.beforeEach(async ({ app, secondApp }) => {
  const { student, mentor } = await createBookedCall(1);
  await joinCall(app, student, API_PORT);
  await expect(app.getText('Waiting for them to join')).toBeVisible();
  await joinCall(secondApp, mentor, SECOND_API_PORT);
  await expect(app.getText('Connected')).toBeVisible();
});

test('two pages exchange audio and video through two server processes', async ({
  app,
  secondApp,
}) => {
  await app.getButton('Turn the camera on').click();
  await secondApp.getButton('Turn the camera on').click();

  for (const { page } of [app, secondApp]) {
    await expect.poll(() => page.evaluate(listReceivedMediaKinds)).toEqual(['audio', 'video']);
    await expect(page.getByTestId('remote-media')).toBeVisible();
  }
});

test('a call connects again after one person leaves and rejoins', async ({ app, secondApp }) => {
  await secondApp.getButton('Leave the call').click();
  await expect(app.getText('Waiting for them to join')).toBeVisible();

  await secondApp.getButton('Join the call').click();

  await expect(app.getText('Connected')).toBeVisible();
});
