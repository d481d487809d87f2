import 'react-native-gesture-handler/jestSetup';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { format } from 'node:util';

// Each file in native-mocks/ replaces one library's native side.
for (const fileName of readdirSync(path.join(__dirname, 'native-mocks'))) {
  require(`./native-mocks/${fileName}`);
}

const consoleMessages: string[] = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  jest.clearAllMocks();
  expect(consoleMessages.splice(0)).toEqual([]);
});
