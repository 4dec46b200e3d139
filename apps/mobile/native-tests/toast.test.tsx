import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Sheet } from '../src/ui/sheet.tsx';
import { showToast, ToastHost } from '../src/ui/toast.tsx';

jest.mock('expo-router', () => ({ usePathname: () => '/', useSegments: () => [] }));

const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };
const page = (isOpen) => (
  <SafeAreaProvider initialMetrics={metrics}>
    <Sheet visible={isOpen} title="Places" onClose={() => undefined} />
    <ToastHost />
  </SafeAreaProvider>
);

afterAll(cleanup);

test('a refusal shows once, over an open sheet, and outlasts the sheet until it is dismissed', () => {
  render(page(true));
  act(() => showToast('Refused', { tone: 'bad' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getAllByText('Refused')).toHaveLength(1);
  expect(screen.getAllByText('Refused')).toHaveLength(1);

  screen.rerender(page(false));
  expect(screen.getAllByText('Refused')).toHaveLength(1);
  fireEvent.press(screen.getByRole('button'));
  screen.rerender(page(true));
  expect(screen.queryByText('Refused')).toBeNull();
});
