import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { rememberSignIn } from "../../../test/app";
import { useSignIn } from "../signIn";
import { queryClient } from "./queryClient";
import { usePicture } from "./usePicture";

/** React Native's reader takes the blob's own type, and answers on a later turn. */
class DeviceFileReader {
  result?: string;
  onload?(): void;

  async readAsDataURL(blob: { type: string; base64: string }): Promise<void> {
    this.result = `data:${blob.type};base64,${await blob.base64}`;
    this.onload?.();
  }
}

test("a picture is fetched with the token, and reaches the image view with no address that it could cache", async () => {
  await rememberSignIn("student");
  Object.assign(globalThis, { FileReader: DeviceFileReader });
  const fetched = jest.spyOn(axios, "request").mockResolvedValue({
    status: 200,
    headers: {},
    data: { type: "image/jpeg", base64: "/9j/" },
  });
  const { result } = renderHook(() => usePicture("getPicture", "one"), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });

  await waitFor(() =>
    expect(result.current.data).toBe("data:image/jpeg;base64,/9j/"),
  );
  const { token } = useSignIn.getState();
  const [{ url, headers, responseType }] = fetched.mock.lastCall!;
  expect([headers?.Authorization, responseType]).toEqual([
    `Bearer ${token}`,
    "blob",
  ]);
  expect(url).not.toContain(token);
});
