const mockTasks = { defined: new Map(), registeredNames: new Set<string>() };

/** Runs each registered task once, as Android would: `fetch` is unusable, since timers are paused. */
export async function runBackgroundTasks() {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Timers are paused'));
  await Promise.all([...mockTasks.registeredNames].map((name) => mockTasks.defined.get(name)()));
  fetchSpy.mockRestore();
}

jest.mock('expo-task-manager', () => ({
  defineTask: (name, runTask) => mockTasks.defined.set(name, runTask),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => mockTasks.registeredNames.add(name),
}));

beforeEach(() => mockTasks.registeredNames.clear());
