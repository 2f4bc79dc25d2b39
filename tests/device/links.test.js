import * as Linking from "expo-linking";
import { createLinkService } from "../../device/links";

jest.mock("expo-linking", () => ({
  getInitialURL: async () => "parapet://r/first",
  addEventListener: jest.fn(),
}));

const emitUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the first scene gets the launch link", async () => {
  expect(await createLinkService().getInitialUrl()).toBe("parapet://r/first");
});

test("a later scene gets the link that connected it", async () => {
  const links = createLinkService();
  await links.getInitialUrl();

  emitUrl("parapet://r/second");

  expect(await links.getInitialUrl()).toBe("parapet://r/second");
});

test("a later scene replays no earlier link", async () => {
  const links = createLinkService();
  await links.getInitialUrl();
  emitUrl("parapet://r/second");

  jest.advanceTimersByTime(60_000);

  expect(await links.getInitialUrl()).toBeNull();
});
