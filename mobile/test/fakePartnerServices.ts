const RECORDED_BYTES = new Uint8Array([1, 2, 3]);

export function createFakeMicrophone() {
  const microphone = {
    permission: 'granted',
    isPresent: jest.fn(async () => true),
    getPermission: async () => microphone.permission,
    requestPermission: async () => microphone.permission,
    openSettings: jest.fn(async () => undefined),
    isRecording: false,
    isInterrupted: false,
    startRecording: jest.fn(async () => {
      const startTime = Date.now();
      microphone.isRecording = true;
      return {
        getLevel: () => 0.5,
        isInterrupted: () => microphone.isInterrupted,
        async stop() {
          microphone.isRecording = false;
          return { bytes: RECORDED_BYTES, format: 'm4a', durationMs: Date.now() - startTime };
        },
      };
    }),
  };
  return microphone;
}

export function createFakePush() {
  const listeners = { receive: new Set(), open: new Set() };
  const createSubscriber = (set) => (listener) => {
    set.add(listener);
    return () => set.delete(listener);
  };
  return {
    register: jest.fn(async () => 'fake:token'),
    onReceive: createSubscriber(listeners.receive),
    onOpen: createSubscriber(listeners.open),
    /** `kind` is `receive` for an arrival and `open` for a tap. */
    simulate: (kind, itemId) => listeners[kind].forEach((listener) => listener(itemId)),
  };
}

/** A WebSocket that the test drives by calling its handlers. */
export function createFakeSocket(url) {
  return { url, send: jest.fn(), close: jest.fn(), onmessage: null, onclose: null };
}
