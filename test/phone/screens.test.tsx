import { fireEvent, screen, userEvent } from "expo-router/testing-library";

import { buildLog } from "@/dev/harness/sample-log";
import { createSeries } from "@/model";

import { flushUpdates, pressButtons, renderApp } from "./support/render-app";

const LOG = {
  ...buildLog([{ score: 70, seriesId: "s0" }]),
  series: [createSeries("Saga", "s0", new Date(0))],
};

test.each([
  ["/", "Library"],
  ["/entry/e0", "Title 0"],
  ["/entry/unknown", "Title not found"],
  ["/series/s0", "Saga"],
  ["/scores", "Your scores"],
  ["/scores/70", "Scored 70–79"],
  ["/settings", "Settings"],
  ["/links", "No shared links"],
  ["/import", "Import a list"],
  ["/your-data", "Your data"],
  ["/unknown", "Page not found"],
])("%s renders the heading %j", async (url, expectedHeading) => {
  await renderApp(LOG, url);
  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("a search result is added and opened", async () => {
  const primarySearch = {
    search: async () => [{ sourceId: 1, title: "Mushishi", coverUrl: null }],
  };
  await renderApp(buildLog([]), "/search", { primarySearch });
  await userEvent.type(screen.getByLabelText("Search anime"), "mu");
  await pressButtons("Mushishi");
  expect(screen.getByRole("heading", { name: "Mushishi" })).toBeOnTheScreen();
});

test("the Notes tab saves typed text", async () => {
  const { getLog } = await renderApp(LOG);
  await pressButtons("Title 0, score 70");
  await userEvent.press(screen.getByRole("tab", { name: "Notes" }));
  await userEvent.type(screen.getByLabelText("Note"), "Calm");
  expect(getLog().entries[0].note).toBe("Calm");
});

test("a slider change without a drag, as a screen reader makes, is saved", async () => {
  const { getLog } = await renderApp(LOG, "/entry/e0");
  fireEvent(screen.getByLabelText("Score"), "valueChange", 71);
  await flushUpdates();
  expect(getLog().entries[0].score).toBe(71);
});

test("Undo reverts a score", async () => {
  const { getLog } = await renderApp(LOG, "/entry/e0");
  await pressButtons("Plus 10", "Undo");
  expect(getLog().entries[0].score).toBe(70);
});

describe("a render error", () => {
  const crashReporter = { report: jest.fn() };

  beforeEach(async () => {
    // React logs the caught error.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    await renderApp(buildLog([{ title: null }]), "/entry/e0", { crashReporter });
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test("offers Retry and a backup file", () => {
    expect(screen.getAllByRole("button", { name: /^(Retry|Save backup file)$/ })).toHaveLength(2);
  });

  test("is reported", () => {
    expect(crashReporter.report).toHaveBeenCalledWith("render", expect.any(TypeError));
  });
});
