const mockTasks = { defined: new Map(), registeredNames: new Set<string>() };

/** Runs each registered task once, as the system would. */
export function runBackgroundTasks() {
  return Promise.all([...mockTasks.registeredNames].map((name) => mockTasks.defined.get(name)()));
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
