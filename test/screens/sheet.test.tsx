import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useBackHandler } from '@/hooks/useBackHandler';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { getButton, getHeading } from '../support/controls';
import { advanceTime, createAppWrapper } from '../support/renderApp';
import { pressAndroidBack } from '../support/systemEvents';

/** Has its own Back handler, as Gallery does while cells are selected. */
function SheetOwner() {
  const [isOpen, setIsOpen] = useState(false);
  useBackHandler(true, () => {});
  return (
    <SheetProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Format" onClose={() => setIsOpen(false)} />
    </SheetProvider>
  );
}

function SheetSequence() {
  const [openTitle, setOpenTitle] = useState('Share');
  return (
    <SheetProvider>
      <Sheet isOpen={openTitle === 'Share'} title="Share" onClose={() => {}}>
        <Button label="Next" onPress={() => setOpenTitle('Delete')} />
      </Sheet>
      <Sheet isOpen={openTitle === 'Delete'} title="Delete" onClose={() => {}} />
    </SheetProvider>
  );
}

function renderScreen(component) {
  const services = createFakeServices();
  renderRouter({ index: component }, { wrapper: createAppWrapper(services) });
  return services;
}

function openSheet() {
  const services = renderScreen(SheetOwner);
  fireEvent.press(getButton('Open'));
  return { services, title: getHeading('Format') };
}

it('hides the screen behind it from a screen reader', () => {
  openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('moves the screen reader’s focus to its title once it has expanded', () => {
  const { services, title } = openSheet();

  fireEvent(title, 'change', 0);

  expect(services.accessibility.focusedView.props.children).toBe('Format');
});

it('stays mounted when an earlier sheet finishes closing', async () => {
  renderScreen(SheetSequence);
  fireEvent.press(getButton('Next'));
  const title = getHeading('Delete');

  await advanceTime(1000);

  expect(title).toBeOnTheScreen();
});

const DISMISSALS = [
  ['a tap outside', () => fireEvent.press(getButton('Close'))],
  Platform.select({
    ios: [
      'the escape gesture',
      () => fireEvent(screen.getByLabelText('Format'), 'accessibilityEscape'),
    ],
    android: ['Back, ahead of the screen’s own handler', pressAndroidBack],
  }),
];

it.each(DISMISSALS)('closes on %s', async (_, dismissSheet) => {
  openSheet();

  await dismissSheet();

  expect(screen.queryByRole('heading', { name: 'Format' })).toBeNull();
});
