import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/Sheet';
import { SheetProvider } from '@/components/ui/SheetProvider';

// The real modal renders through a portal, unlike the shared mock. Its scroll view needs native code.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const closeSheet = jest.fn();

function TestScreen({ isOpen }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <SheetProvider>
        <Text>Screen content</Text>
        <Sheet isOpen={isOpen} title="Sheet title" onClose={closeSheet} />
      </SheetProvider>
    </SafeAreaInsetsContext>
  );
}

async function renderOpenSheet() {
  render(<TestScreen isOpen />, { wrapper: GestureHandlerRootView });
  return screen.findByText('Sheet title');
}

it.each(['ios', 'android'] as const)('hides the screen from screen readers on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);

  await renderOpenSheet();

  await waitFor(() => expect(screen.queryByText('Screen content')).toBeNull());
});

it('exposes the screen to TalkBack after the sheet closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderOpenSheet();

  screen.rerender(<TestScreen isOpen={false} />);

  expect(screen.getByText('Screen content')).toBeVisible();
});

it("closes on VoiceOver's escape gesture", async () => {
  fireEvent(await renderOpenSheet(), 'accessibilityEscape');

  expect(closeSheet).toHaveBeenCalledTimes(1);
});
