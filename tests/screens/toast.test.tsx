import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { showActionMenu } from '@/components/ui/action-menu';
import { showToast } from '@/lib/feedback/toast';
import { pressButton } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';

describe('a toast', () => {
  beforeEach(async () => {
    await renderApp(await createTestApp(), '/account');
    act(() => showToast({ message: 'Saved' }));
  });

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('stays visible after navigation', async () => {
    await pressButton(/^Settings/);

    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('is visible above an open sheet if it is an error', () => {
    act(() => showActionMenu({ title: 'Menu', actions: [] }));

    act(() => showToast({ message: 'Not saved', isError: true }));

    expect(screen.getByText('Not saved')).toBeVisible();
  });

  it('has no line limit if it is an error', () => {
    act(() => showToast({ message: 'Not saved', isError: true }));

    expect(screen.getByText('Not saved').props.numberOfLines).toBeUndefined();
  });

  it('keeps its timeout after navigation', async () => {
    await advanceTime(3000);
    await pressButton(/^Settings/);

    await advanceTime(1000);

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
