import { addNetworkStateListener } from "expo-network";
import { useOffline, watchConnection } from "./connection";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test.each([
  { isConnected: false, serverAnswers: true },
  { isConnected: true, serverAnswers: false },
])(
  "the server's answer outweighs the device's report: %j",
  async ({ isConnected, serverAnswers }) => {
    useOffline.setState(serverAnswers);
    const stop = watchConnection(async () => serverAnswers);
    jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected });
    await new Promise(setImmediate);
    const offline = useOffline.getState();
    stop();

    expect(offline).toBe(!serverAnswers);
  },
);
