// React Native Firebase's own JavaScript runs here. Only the native modules under it are made up,
// so each test sees exactly what would cross into the Crashlytics SDK.

const TITLE = "Mushishi";
const NOTE = "wept at the lake";
const SECRETS = new RegExp(`${TITLE}|${NOTE}|score`);

const HERMES_FRAMES = [
  "    at saveEntry (address at index.android.bundle:1:20764)",
  "    at anonymous (address at /private/var/Hyakulog.app/main.jsbundle:1:311)",
];

class BucketError extends Error {}

function launch({ hasFirebase }) {
  jest.resetModules();
  const { AppRegistry, TurboModuleRegistry } = jest.requireActual("react-native");

  const sent = [];
  const nativeMethods = ["logPromise", "setAttribute", "recordErrorPromise"].map((method) => [
    method,
    async (...args) => void sent.push({ method, args }),
  ]);
  const firebaseModules = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      ...Object.fromEntries(nativeMethods),
    },
  };
  const getModule = TurboModuleRegistry.get;
  jest.spyOn(TurboModuleRegistry, "get").mockImplementation((name) => {
    if (!name.includes("RNFB")) return getModule(name);
    return hasFirebase ? firebaseModules[name] : null;
  });

  const nextHandler = jest.fn();
  ErrorUtils.setGlobalHandler(nextHandler);
  const trackRejections = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  const setWrapper = jest.spyOn(AppRegistry, "setWrapperComponentProvider");

  return {
    reporter: jest.requireActual("@/services/crashlytics").startCrashReports(),
    nextHandler,
    sent,
    recorded: () =>
      sent.filter(({ method }) => method === "recordErrorPromise").map(({ args }) => args[0]),
    throwUncaught: (thrown) => ErrorUtils.getGlobalHandler()(thrown, true),
    reject: (reason) => trackRejections.mock.lastCall[0].onUnhandled(1, reason),
    throwInRender: (thrown) => renderThrowing(setWrapper.mock.lastCall[0](), thrown),
  };
}

function renderThrowing(Wrapper, thrown) {
  const { createElement } = jest.requireActual("react");
  const { render } = jest.requireActual("@testing-library/react-native/pure");
  const Broken = () => {
    throw thrown;
  };
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(createElement(Wrapper, null, createElement(Broken)));
}

const settle = () => new Promise((resolve) => setTimeout(resolve));

const everyField = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

function parseError(text) {
  try {
    JSON.parse(text);
  } catch (error) {
    return error;
  }
}

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.HermesInternal;
});

describe.each([
  ["its message", () => new Error(`${TITLE}: ${NOTE}, score 87`)],
  ["a JSON parse error", () => parseError(TITLE)],
  ["its name", () => Object.assign(new Error(), { name: TITLE })],
  ["its cause", () => new Error("Failed", { cause: TITLE })],
  ["a field of its own", () => Object.assign(new Error("Failed"), { title: TITLE })],
  ["a line shaped like a frame", () => new Error(`Note:\n    at ${TITLE} (${NOTE}.js:12:30)`)],
  [
    "the stack header of a reworded error",
    () => Object.assign(new Error("Failed"), { stack: `Error: ${TITLE}\n    at 12:30 ${NOTE}` }),
  ],
  ["a thrown string", () => NOTE],
  ["a thrown object", () => ({ name: TITLE, message: NOTE, stack: NOTE, score: 87 })],
])("users' text in %s", (_where, makeThrown) => {
  test.each([
    ["reported", (app, thrown) => app.reporter.report("import", thrown), 0],
    ["an unhandled rejection", (app, thrown) => app.reject(thrown), 0],
    ["uncaught", (app, thrown) => app.throwUncaught(thrown), 1],
    ["thrown by a render outside every boundary", (app, thrown) => app.throwInRender(thrown), 1],
  ])("is left out when %s", async (_how, raise, crashes) => {
    const app = launch({ hasFirebase: true });
    const thrown = makeThrown();
    expect(everyField(thrown)).toMatch(SECRETS);

    raise(app, thrown);
    await settle();

    expect(app.recorded()).toHaveLength(1);
    expect(JSON.stringify(app.sent)).not.toMatch(SECRETS);
    expect(app.nextHandler.mock.calls).toEqual(Array(crashes).fill([expect.any(Error), true]));
    expect(app.nextHandler.mock.calls.map(([error]) => everyField(error)).join()).not.toMatch(
      SECRETS,
    );
  });
});

test("a report holds the error's class, the code and the frames", async () => {
  const app = launch({ hasFirebase: true });
  const error = new BucketError(TITLE);
  error.stack = [`Error: ${TITLE}`, ...HERMES_FRAMES].join("\n");

  app.reporter.report("storage-read", error);
  await settle();

  expect(app.recorded()).toMatchObject([
    { message: "BucketError: storage-read", frames: HERMES_FRAMES.map((src) => ({ src })) },
  ]);
});

test.each([null, undefined])("throwing %s is still reported", async (thrown) => {
  const app = launch({ hasFirebase: true });

  app.reporter.report("render", thrown);
  await settle();

  expect(app.recorded()).toMatchObject([{ message: "NonError: render" }]);
});

test("a build without Firebase has no reporter, and still crashes without users' text", () => {
  const app = launch({ hasFirebase: false });

  app.throwUncaught(new TypeError(TITLE));

  expect(app.reporter).toBeUndefined();
  const [error, isFatal] = app.nextHandler.mock.lastCall;
  expect([error.message, isFatal]).toEqual(["TypeError: uncaught", true]);
  expect(everyField(error)).not.toMatch(SECRETS);
});
