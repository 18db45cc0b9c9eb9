import { createCallRoom } from '../../src/services/callRoom';
import { devSettings } from '../devSettings';
import { DatePicker } from './DatePicker';
import { MediaView } from './MediaView';

function downloadFile(fileName, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

function pickDocument(mimeTypes) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formPart: file });
    };
    input.click();
  });
}

/** Stand-ins for the device services that a browser lacks. `?apiPort=` selects another server. */
export function createBrowserServices({ storage, callRoom: fakeCallRoom }, defaultApiPort) {
  const { hostname, search } = window.location;
  const { RTCPeerConnection, MediaStream } = window;
  const realCallRoom = createCallRoom({
    RTCPeerConnection,
    MediaStream,
    mediaDevices: navigator.mediaDevices,
    MediaView,
  });
  const getCallRoom = () =>
    devSettings.getState().call === 'webrtc' ? realCallRoom : fakeCallRoom;

  function SelectedMediaView(props) {
    const { MediaView: View } = getCallRoom();
    return <View {...props} />;
  }

  return {
    apiUrl: `http://${hostname}:${new URLSearchParams(search).get('apiPort') ?? defaultApiPort}`,
    secureStore: storage,
    network: {
      subscribe(listener) {
        const controller = new AbortController();
        for (const type of ['online', 'offline']) {
          window.addEventListener(type, () => listener(navigator.onLine), {
            signal: controller.signal,
          });
        }
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    callRoom: { join: (options) => getCallRoom().join(options), MediaView: SelectedMediaView },
    DatePicker,
    pickDocument,
    haptics: { playSelection() {}, playSuccess() {} },
    keepScreenAwake() {},
    openSettings: () => window.alert('A phone opens its settings here.'),
    sharing: {
      deleteSharedFiles() {},
      shareText: async (text) => downloadFile('shared.txt', text),
      sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
      shareJson: async (fileName, value) => downloadFile(fileName, JSON.stringify(value, null, 2)),
    },
  };
}
