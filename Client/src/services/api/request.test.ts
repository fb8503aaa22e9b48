import axios, { AxiosError } from "axios";
import { useSignIn } from "../signIn";
import { request } from "./request";

afterEach(() => jest.restoreAllMocks());

test("a request gives up after 15 seconds, says so, and signs nobody out", async () => {
  useSignIn.setState({ token: "mine" });
  const send = jest
    .spyOn(axios, "request")
    .mockRejectedValue(new AxiosError("timeout", AxiosError.ECONNABORTED));

  await expect(request("getHome", {})).rejects.toMatchObject({
    code: "timeout",
    inconclusive: true,
    message: "The server took too long to answer. Try again.",
  });
  expect(send).toHaveBeenCalledWith(
    expect.objectContaining({ timeout: 15_000 }),
  );
  expect(useSignIn.getState().token).toBe("mine");
});

test("a refusal of the token ends the sign-in", async () => {
  useSignIn.setState({ token: "expired" });

  await expect(request("getHome", {})).rejects.toMatchObject({ status: 401 });
  expect(useSignIn.getState()).toMatchObject({ token: null, expired: true });
});

test("a late refusal of one user's token leaves the next user signed in", async () => {
  useSignIn.setState({ token: "earlier" });
  const late = request("getHome", {});
  useSignIn.setState({ token: "next" });

  await expect(late).rejects.toMatchObject({ status: 401 });
  expect(useSignIn.getState().token).toBe("next");
});

test("a 422 carries its field errors", async () => {
  await expect(
    request("sendMagicLink", { body: { email: "nobody" } }),
  ).rejects.toMatchObject({
    status: 422,
    inconclusive: false,
    errors: { email: expect.any(String) },
  });
});
