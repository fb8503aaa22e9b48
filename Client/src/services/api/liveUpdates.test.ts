import type { LiveMessage } from "@chairtime/contract";
import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { followLiveUpdates } from "./liveUpdates";
import { queryClient } from "./queryClient";

test("a change heard of during a screen's first read is read after it", async () => {
  const socket = { close: jest.fn() } as unknown as WebSocket;
  jest.spyOn(globalThis, "WebSocket").mockReturnValue(socket);
  const hear = (message: LiveMessage) =>
    socket.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
  let answerFirst!: (text: string) => void;
  const reader = new QueryObserver(queryClient, {
    queryKey: ["getCase", { id: "open" }],
    queryFn: jest
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (answerFirst = resolve)))
      .mockResolvedValue("after the change"),
    gcTime: Infinity,
  });
  const stops = [reader.subscribe(jest.fn()), followLiveUpdates("token")];

  try {
    hear({ cases: ["open"] });
    answerFirst("before the change");
    await waitFor(() =>
      expect(reader.getCurrentResult().data).toBe("after the change"),
    );
  } finally {
    stops.forEach((stop) => stop());
  }
});
