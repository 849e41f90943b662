import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AppBar, Button, navigateBack, Screen } from '@/components/design-system';
import { createStubScreens } from '@/test/createStubScreens';
import { pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function EditorWithChanges() {
  const { allowNavigation } = useUnsavedChangesGuard(true);
  function saveChanges() {
    allowNavigation();
    navigateBack();
  }
  return (
    <Screen header={<AppBar title="Editor" />}>
      <Button label="Save" onPress={saveChanges} />
    </Screen>
  );
}

beforeEach(async () => {
  const screens = { ...createStubScreens('(tabs)/index'), 'goals/edit': EditorWithChanges };
  await renderApp('/', { screens });
  act(() => router.push('/goals/edit'));
});

test('stays on the screen when the user keeps editing', async () => {
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

test('leaves when the user discards the changes', async () => {
  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.queryByText('Editor')).toBeNull();
});

test('leaves without asking after a save', async () => {
  await pressControl('Save');

  expect(screen.queryByText('Editor')).toBeNull();
});
